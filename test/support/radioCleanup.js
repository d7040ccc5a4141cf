const cleanupTasks = [];

afterEach(async () => {
  for (const task of cleanupTasks.splice(0).reverse()) {
    await task();
  }
});

/** Calls `resource.close` after the current test, and returns `resource`. */
export function closeAfterTest(resource) {
  cleanupTasks.push(() => resource.close());
  return resource;
}

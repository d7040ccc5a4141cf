// Operates `npm run dev` in Chromium and fails on any console error.
const {runInPreview} = require('./browser/preview');
const {runWalkthrough} = require('./browser/walkthrough');

runInPreview(async openPage => {
  const page = await openPage({width: 390, height: 844});
  await runWalkthrough(page, name => console.log(`ok ${name}`));
});

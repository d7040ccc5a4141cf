// npm run screenshots                 updates the pictures in docs/screenshots
// npm run screenshots -- 360x640 ...  saves every view to build/screenshots
const {runInPreview} = require('./browser/preview');
const {runWalkthrough} = require('./browser/walkthrough');

const DOCUMENTED_DEVICES = [
  {
    label: 'phone',
    width: 390,
    height: 844,
    scale: 1.5,
    views: ['connect', 'deck', 'spots', 'awards', 'dry-run'],
  },
  {label: 'tablet', width: 1180, height: 820, views: ['deck-split']},
];

function parseDevice(label) {
  const [width, height] = label.split('x').map(Number);
  return {label, width, height};
}

const requestedDevices = process.argv.slice(2).map(parseDevice);
const isForDocs = requestedDevices.length === 0;
const outputDirectory = isForDocs ? 'docs/screenshots' : 'build/screenshots';

runInPreview(async openPage => {
  for (const device of isForDocs ? DOCUMENTED_DEVICES : requestedDevices) {
    const page = await openPage(device);
    await runWalkthrough(page, async name => {
      if (!isForDocs || device.views.includes(name)) {
        await page.screenshot({
          path: `${outputDirectory}/${device.label}-${name}.png`,
        });
      }
    });
    await page.close();
  }
});

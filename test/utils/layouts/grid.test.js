import * as fc from 'fast-check';
import {getDeviceClass} from '../../../utils/layouts/grid';
import {
  computeTileFrames,
  findNearestFrameIndex,
} from '../../../utils/layouts/tileFrames';
import {DEFAULT_LAYOUTS} from '../../../utils/layouts/layouts';
import {
  KEY_SIZE,
  TILE_PADDING,
  TILE_TYPES,
} from '../../../utils/layouts/tileTypes';
import {editedLayoutArbitrary} from '../../support/layoutArbitraries';
import {assertProperty} from '../../support/properties';

const ROUNDING_ERROR = 1e-6;

describe('for any layout and any viewport from 304 pt wide', () => {
  const viewportArbitrary = fc.record({
    width: fc.oneof(
      fc.integer({min: 304, max: 1400}),
      fc.constantFrom(304, 395.43, 609, 610, 917, 918),
    ),
    height: fc.integer({min: 150, max: 1400}),
  });

  function assertEveryGrid(checkGrid) {
    assertProperty(
      fc.property(
        editedLayoutArbitrary,
        viewportArbitrary,
        (layout, viewport) => {
          checkGrid({...computeTileFrames(layout, viewport), layout, viewport});
        },
      ),
    );
  }

  test('each tile has a frame', () => {
    assertEveryGrid(({frames, layout}) => {
      expect(frames.map(({type}) => type)).toEqual(
        layout.tiles.map(({type}) => type),
      );
    });
  });

  test('no two frames overlap', () => {
    const isBefore = (frame, other) =>
      frame.left + frame.width <= other.left ||
      frame.top + frame.height <= other.top;
    assertEveryGrid(({frames}) => {
      for (const frame of frames) {
        expect(
          frames.filter(
            other => !isBefore(frame, other) && !isBefore(other, frame),
          ),
        ).toEqual([frame]);
      }
    });
  });

  test('no frame leaves the viewport width or the content height', () => {
    assertEveryGrid(({frames, height, viewport}) => {
      for (const frame of frames) {
        expect(Math.min(frame.left, frame.top)).toBeGreaterThanOrEqual(0);
        expect(frame.left + frame.width).toBeLessThan(
          viewport.width + ROUNDING_ERROR,
        );
        expect(frame.top + frame.height).toBeLessThanOrEqual(height);
      }
    });
  });

  test('no frame is smaller than its content needs', () => {
    assertEveryGrid(({frames}) => {
      for (const {type, width, height} of frames) {
        const {minCellWidth = KEY_SIZE, getMinContentHeight} = TILE_TYPES[type];
        const contentWidth = width - 2 * TILE_PADDING;
        expect(contentWidth).toBeGreaterThanOrEqual(minCellWidth);
        expect(height - 2 * TILE_PADDING).toBeGreaterThanOrEqual(
          getMinContentHeight(contentWidth),
        );
      }
    });
  });
});

test('the default phone layout fits 374 x 629 without scrolling', () => {
  expect(
    computeTileFrames(DEFAULT_LAYOUTS.phone, {width: 374, height: 629}).height,
  ).toBeLessThanOrEqual(629);
});

test.each([
  [599, 1000, 'phone'],
  [844, 390, 'phone'],
  [600, 960, 'tablet'],
  [960, 600, 'tablet'],
])('a screen of %i x %i is a %s', (width, height, expectedClass) => {
  expect(getDeviceClass({width, height})).toBe(expectedClass);
});

test.each([
  [-50, 0],
  [99, 0],
  [108, 1],
  [900, 1],
])('the frame nearest to y=%i has index %i', (y, expectedIndex) => {
  const frames = [
    {left: 0, top: 0, width: 100, height: 100},
    {left: 0, top: 110, width: 100, height: 20},
  ];
  expect(findNearestFrameIndex(frames, {x: 50, y})).toBe(expectedIndex);
});

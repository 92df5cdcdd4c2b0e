import { addToPayHistogram, calculatePayRange } from './payGuides.js';

function createHistogram(amounts) {
  const histogram = new Map();
  amounts.forEach((amount) => addToPayHistogram(histogram, amount));
  return histogram;
}

test('returns the 25th and 75th percentiles of 10 unordered amounts', () => {
  const histogram = createHistogram([900, 100, 1000, 300, 800, 200, 700, 400, 600, 500]);
  expect(calculatePayRange(histogram)).toEqual({
    lowAmount: 300,
    highAmount: 800,
    listingCount: 10,
  });
});

test('returns no range for 9 amounts', () => {
  expect(calculatePayRange(createHistogram(Array(9).fill(500)))).toBeNull();
});

test('ignores outliers', () => {
  const histogram = createHistogram([1, ...Array(10).fill(500), 9_000_000]);
  expect(calculatePayRange(histogram)).toMatchObject({ lowAmount: 500, highAmount: 500 });
});

test('holds 100,000 distinct amounts in under 3,000 entries', () => {
  const amounts = Array.from({ length: 100_000 }, (_value, index) => index + 1);
  expect(createHistogram(amounts).size).toBeLessThan(3000);
});

const WIDTH = 900;
const HEIGHT = 1200;

function fillEllipse(context, color, [x, y, radiusX, radiusY]) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function fillRoundRect(context, color, [x, y, width, height, radius]) {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

function drawPortrait(context) {
  fillRoundRect(context, '#CFE3F1', [0, 0, WIDTH, HEIGHT, 0]);
  fillEllipse(context, '#6B4A3A', [450, 540, 215, 275]);
  fillEllipse(context, '#2F6F9F', [450, 1200, 390, 370]);
  fillRoundRect(context, '#E4B898', [385, 700, 130, 200, 60]);
  fillEllipse(context, '#F2CDB0', [450, 570, 165, 205]);
  fillEllipse(context, '#6B4A3A', [450, 395, 160, 75]);
  fillEllipse(context, '#33272A', [388, 560, 13, 16]);
  fillEllipse(context, '#33272A', [512, 560, 13, 16]);
  fillEllipse(context, '#B5564F', [450, 672, 52, 26]);
  fillEllipse(context, '#F2CDB0', [450, 658, 60, 22]);
}

function drawDocument(context) {
  fillRoundRect(context, '#7A6552', [0, 0, WIDTH, HEIGHT, 0]);
  fillRoundRect(context, '#F6EBE4', [170, 400, 560, 400, 24]);
  context.save();
  context.translate(205, 470);
  context.scale(0.18, 0.18);
  context.beginPath();
  context.rect(0, 0, WIDTH, HEIGHT);
  context.clip();
  drawPortrait(context);
  context.restore();
  [290, 220, 260, 160].forEach((width, index) =>
    fillRoundRect(context, '#B9A9A2', [400, 480 + index * 56, width, 18, 9]),
  );
  fillRoundRect(context, '#D6C7C0', [205, 730, 490, 22, 11]);
}

/**
 * Draws what the fake camera sees: a person for the front camera, a document for the back one.
 * @param {'front' | 'back'} facing
 * @returns {import('@podmoga/mobile/core/adapters/types.js').LocalImage} A JPEG data URI.
 */
export function drawCameraScene(facing) {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const drawScene = facing === 'front' ? drawPortrait : drawDocument;
  drawScene(canvas.getContext('2d'));
  return { uri: canvas.toDataURL('image/jpeg', 0.9), width: WIDTH, height: HEIGHT };
}

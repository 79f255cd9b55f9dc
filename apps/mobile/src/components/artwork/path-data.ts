// Shapes of one colour are concatenated into one <Path>, which keeps the native node count low in lists.
// Every shape runs clockwise, so overlapping shapes merge under the default nonzero fill rule.

export function drawRectangle(left: number, top: number, width: number, height: number): string {
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

export function drawEllipse(centerX: number, centerY: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function drawDome(centerX: number, baseY: number, radiusX: number, radiusY = radiusX): string {
  return `M${centerX - radiusX} ${baseY}a${radiusX} ${radiusY} 0 0 1 ${2 * radiusX} 0z`;
}

export function drawTriangle(centerX: number, baseY: number, width: number, height: number): string {
  return `M${centerX - width / 2} ${baseY}l${width / 2} ${-height}l${width / 2} ${height}z`;
}

export function drawRoundArch(centerX: number, baseY: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${centerX - radius} ${baseY}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${baseY}z`;
}

export function drawPointedArch(centerX: number, baseY: number, width: number, height: number): string {
  const [left, right, top] = [centerX - width / 2, centerX + width / 2, baseY - height];
  const [springY, shoulderY, crownY] = [top + width * 0.56, top + width * 0.24, top + width * 0.1];
  return (
    `M${left} ${baseY}V${springY}C${left} ${shoulderY} ${centerX - width / 4} ${crownY} ${centerX} ${top}` +
    `C${centerX + width / 4} ${crownY} ${right} ${shoulderY} ${right} ${springY}V${baseY}z`
  );
}

export function drawCypress(centerX: number, baseY: number, height: number): string {
  const bulge = height / 5;
  const bulgeY = baseY - height / 3;
  return `M${centerX - bulge / 3} ${baseY}Q${centerX - bulge} ${bulgeY} ${centerX} ${baseY - height}Q${centerX + bulge} ${bulgeY} ${centerX + bulge / 3} ${baseY}z`;
}

/** Draws `count` shapes, the first at `start` and each next one `step` further along an axis. */
export function drawSeries(
  { start, step, count }: { start: number; step: number; count: number },
  drawShape: (coordinate: number, index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawShape(start + index * step, index)).join('');
}

/** Draws a shape at `offsetX` to the left and to the right of `centerX`. */
export function drawPair(centerX: number, offsetX: number, drawShape: (x: number) => string): string {
  return drawShape(centerX - offsetX) + drawShape(centerX + offsetX);
}

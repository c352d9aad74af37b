export type Point = [x: number, y: number];

export function rect(
  [x, y]: Point,
  width: number,
  height: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

export function circle([x, y]: Point, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function ellipse(
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function path(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

export function stroke(outline: string, width: number, colour: string): string {
  return `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function faded(opacity: number, ...elements: string[]): string {
  return `<g opacity="${opacity}">${elements.join('')}</g>`;
}

export function transformed(transform: string, ...elements: string[]): string {
  return `<g transform="${transform}">${elements.join('')}</g>`;
}

/** Moves elements that were drawn around the origin. */
export function placed(
  [x, y]: Point,
  scale: number,
  ...elements: string[]
): string {
  return transformed(`translate(${x} ${y}) scale(${scale})`, ...elements);
}

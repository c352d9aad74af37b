import { html } from 'hono/html';

export type Html = ReturnType<typeof html>;

/** The frame of the stand-in's few web pages. */
export function page(title: string, body: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      <style>
        :root {
          color-scheme: light dark;
          font:
            16px/1.5 system-ui,
            sans-serif;
          background: Canvas;
        }
        body {
          max-width: 36rem;
          margin: auto;
          padding: 1.5rem;
        }
        h1 {
          font-size: 1.4rem;
        }
        .choice {
          display: block;
          margin: 0.75rem 0;
          padding: 0.9rem 1rem;
          border: 1px solid #888;
          border-radius: 0.75rem;
          color: inherit;
          text-decoration: none;
        }
      </style>
      <h1>${title}</h1>
      ${body}
    </html>`;
}

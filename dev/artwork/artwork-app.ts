import { Hono } from "hono";
import { cors } from "hono/cors";
import sharp from "sharp";

import { findImageSubjectName } from "../catalog/image-subjects";
import { drawArtwork, IMAGE_SIZES, type ImageSize } from "./draw-artwork";

const IMAGE_HEADERS = { "Content-Type": "image/jpeg", "Cache-Control": "public, max-age=86400" };

async function renderImage(path: string, size: ImageSize): Promise<Buffer> {
  const svg = drawArtwork(path, size, findImageSubjectName(path));
  return sharp(Buffer.from(svg))
    .resize(size.width, size.height)
    .jpeg({ quality: 94, chromaSubsampling: "4:4:4" })
    .toBuffer();
}

/** Creates a stand-in for TMDB's image server that draws original art for any path. */
export function createArtworkApp(): Hono {
  const imageCache = new Map<string, Promise<Buffer>>();
  const app = new Hono();
  app.get("/t/p/:size/:path", cors(), async (context) => {
    const { size: sizeName, path } = context.req.param();
    const size = IMAGE_SIZES.get(sizeName);
    if (!size) return context.text(`size "${sizeName}" is not a TMDB image size`, 400);

    const image = imageCache.get(context.req.path) ?? renderImage(`/${path}`, size);
    imageCache.set(context.req.path, image);
    return context.body(new Uint8Array(await image), 200, IMAGE_HEADERS);
  });
  return app;
}

// One texture of fixed size, cut into tiles that are lent out by key and reused.
import {
  DataTexture,
  LinearFilter,
  LinearMipmapLinearFilter,
  Texture,
  Vector2,
  Vector4,
} from 'three';
import {createPen} from './canvas.js';

const MIP_LEVELS = 4;

export function createAtlas(renderer, {width, height, columns, rows}) {
  const levels = Array.from({length: MIP_LEVELS}, (_, level) => {
    const pen = createPen(width / 2 ** level, height / 2 ** level);
    return {pen, source: new Texture(pen.canvas)};
  });
  const texture = new DataTexture(null, width * columns, height * rows);
  texture.mipmaps = levels.map(({pen}) => ({
    width: pen.canvas.width * columns,
    height: pen.canvas.height * rows,
  }));
  texture.minFilter = LinearMipmapLinearFilter;
  texture.magFilter = LinearFilter;
  texture.source.dataReady = false;

  const capacity = columns * rows;
  /** In order of last use. */
  const tiles = new Map();

  function lend(key) {
    let index = tiles.size;
    if (index === capacity) {
      const [[oldest, tile]] = tiles;
      tiles.delete(oldest);
      index = tile.index;
    }
    const [column, row] = [index % columns, Math.floor(index / columns)];
    const area = new Vector4(
      column / columns,
      row / rows,
      1 / columns,
      1 / rows,
    );
    tiles.set(key, {index, column, row, area});
  }

  return {
    texture,
    capacity,

    /** A tile for each of at most `capacity` keys. A new one has no `content` yet. */
    hold(keys) {
      for (const key of keys.filter(each => tiles.has(each))) {
        const tile = tiles.get(key);
        tiles.delete(key);
        tiles.set(key, tile);
      }
      return keys.map(key => {
        if (!tiles.has(key)) {
          lend(key);
        }
        return tiles.get(key);
      });
    },

    /** Uploads this tile's own mip levels, which is far cheaper than remaking the texture's. */
    paint(tile, content, draw) {
      // The texture's memory is claimed no sooner than it is needed.
      if (texture.version === 0) {
        texture.needsUpdate = true;
      }
      levels.forEach(({pen, source}, level) => {
        const size = [pen.canvas.width, pen.canvas.height];
        if (level === 0) {
          pen.save();
          draw(pen);
          pen.restore();
        } else {
          pen.drawImage(levels[level - 1].pen.canvas, 0, 0, ...size);
        }
        const corner = new Vector2(tile.column * size[0], tile.row * size[1]);
        renderer.copyTextureToTexture(source, texture, null, corner, 0, level);
      });
      tile.content = content;
    },
  };
}

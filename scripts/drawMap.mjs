// Draws the finder's map: land as an opaque mask, which the app tints, on a Mercator projection.
// Made with Natural Earth (naturalearthdata.com), public domain, 1:50m, as packed by world-atlas.
//
//   npm install --no-save world-atlas@2.0.2 topojson-client@3.1.0 d3-geo@3.1.2
//   node scripts/drawMap.mjs /usr/bin/chromium
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { geoMercator, geoPath } from 'd3-geo';
import { feature, mesh } from 'topojson-client';

const WIDTH = 3072;

const require = createRequire(import.meta.url);
const world = require('world-atlas/countries-50m.json');
const { north, south } = require('../mobile/App/Assets/Map/bounds.json');
const image = fileURLToPath(new URL('../mobile/App/Assets/Map/world.png', import.meta.url));

const projection = geoMercator()
  .scale(WIDTH / (2 * Math.PI))
  .translate([0, 0]);
const top = projection([0, north])[1];
const height = Math.round(projection([0, south])[1] - top);
const path = geoPath(projection.translate([WIDTH / 2, -top]));
const land = path(feature(world, world.objects.land));
const borders = path(mesh(world, world.objects.countries, (a, b) => a !== b));

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: WIDTH, height } });
await page.setContent(`
  <body style="margin: 0">
    <svg width="${WIDTH}" height="${height}" style="display: block">
      <mask id="land">
        <path d="${land}" fill="white" />
        <path d="${borders}" fill="none" stroke="black" stroke-linejoin="round" />
      </mask>
      <rect width="100%" height="100%" mask="url(#land)" />
    </svg>
  </body>`);
await page.screenshot({ path: image, omitBackground: true });
await browser.close();

// Metro runs this before it bundles, since the phone app holds the 3D page.
import {buildHallIfStale} from './lib/web.js';

buildHallIfStale();

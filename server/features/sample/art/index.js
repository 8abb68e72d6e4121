export {brochurePdf} from './brochure.js';
export {bannerSvg, logoSvg, productSvg} from './pictures.js';

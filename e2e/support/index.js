export {browse, journey} from './journey.js';
export {assertAccessible, screenshot, see, seeNo} from './page.js';
export {signIn} from './signIn.js';

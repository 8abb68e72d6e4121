export {default} from '../parts/StandRow';

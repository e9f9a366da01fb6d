export { IS_UNUSED } from './unused';

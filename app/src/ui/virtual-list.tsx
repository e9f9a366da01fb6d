export { RecyclingList as VirtualList } from './recycling-list';

export { memoryStorage } from '../../dev/memoryStorage';

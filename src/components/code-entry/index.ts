export { CodeEntry } from './CodeEntry'

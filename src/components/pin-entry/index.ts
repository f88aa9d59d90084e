export { NewPinEntry } from './NewPinEntry'
export { PinEntry } from './PinEntry'

export { common } from './common'
export { pin } from './pin'
export { ui } from './ui'

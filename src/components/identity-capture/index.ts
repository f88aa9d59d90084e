export { IdentityCapture } from './IdentityCapture'

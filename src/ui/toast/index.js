export { ToastOutlet } from './ToastOutlet'
export { ToastProvider, useSetToast } from './ToastProvider'

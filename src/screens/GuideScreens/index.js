export { Block } from './components/Block'
export { LookalikeRow } from './components/LookalikeRow'
export { GuideScreen } from './GuideScreen'
export { GUIDE_ROUTES } from './routes'

export { routeTicket } from './route';
export { saveRules } from './saveRules';

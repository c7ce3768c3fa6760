export type { AlertPermission, AlertTap, SystemAlert, SystemAlerts } from './alert';
export { explainThenAsk, useAlertPermission } from './permission';
export { systemAlerts } from './system-alerts';

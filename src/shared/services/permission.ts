export type PermissionStatus = 'denied' | 'granted' | 'undetermined';

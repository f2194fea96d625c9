export { BackupScreen } from './backup/backup-screen';
export { DataSourcesScreen } from './data-sources/data-sources-screen';
export { PrivacyScreen } from './privacy-screen';
export { SettingsScreen } from './settings-screen';

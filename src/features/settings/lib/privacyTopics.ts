import type { IconName } from '@/shared/ui/Icon';

interface PrivacyTopic {
  icon: IconName;
  title: string;
  text: string;
}

/** Keep docs/privacy.md consistent with this text. */
export const PRIVACY_TOPICS: PrivacyTopic[] = [
  {
    icon: 'phone',
    title: 'What stays on your phone',
    text: 'Your licenses, CE records and certificates. Reminders and widgets are prepared here too, and never show a license number.',
  },
  {
    icon: 'scan',
    title: 'Reading certificates',
    text: 'Text is read on your phone, by Apple Vision on iPhone and Google ML Kit on Android. ML Kit never sends your documents anywhere. It can report device details and usage statistics to Google, so the Android app has no internet permission.',
  },
  {
    icon: 'cloud',
    title: 'Sync, backups and exports',
    text: 'Sync is off until you turn it on, and goes only to your own iCloud or a folder you choose. Backups and exports go only where you send them. Perennial doesn’t add a password to any of them.',
  },
  {
    icon: 'history',
    title: 'Your phone’s own backup',
    text: 'Even with sync off, an iPhone’s iCloud or computer backup includes your records and certificates. Android’s Google backup includes your records but not your certificates. Your phone’s settings control this.',
  },
  {
    icon: 'externalLink',
    title: 'Purchases and board websites',
    text: 'Apple or Google handles payment, and we never see your card. Verify opens your board’s website in your browser, under that site’s privacy policy.',
  },
  {
    icon: 'trash',
    title: 'Deleting',
    text: 'Delete all data erases everything on this phone. The synced copy, including records and certificates you have deleted, stays until you erase it. Backups you saved are yours to delete.',
  },
];

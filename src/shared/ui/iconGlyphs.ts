import type Ionicons from '@expo/vector-icons/Ionicons';
import type { SFSymbol } from 'expo-symbols';

interface IconGlyph {
  sfSymbol: SFSymbol;
  ionicon: keyof typeof Ionicons.glyphMap;
}

export const ICON_GLYPHS = {
  archive: { sfSymbol: 'archivebox', ionicon: 'archive-outline' },
  bell: { sfSymbol: 'bell', ionicon: 'notifications-outline' },
  bellOff: { sfSymbol: 'bell.slash', ionicon: 'notifications-off-outline' },
  calendar: { sfSymbol: 'calendar', ionicon: 'calendar-clear-outline' },
  camera: { sfSymbol: 'camera', ionicon: 'camera-outline' },
  check: { sfSymbol: 'checkmark', ionicon: 'checkmark-sharp' },
  checkCircle: { sfSymbol: 'checkmark.circle', ionicon: 'checkmark-circle-outline' },
  chevronDown: { sfSymbol: 'chevron.down', ionicon: 'chevron-down' },
  chevronLeft: { sfSymbol: 'chevron.left', ionicon: 'chevron-back' },
  chevronRight: { sfSymbol: 'chevron.right', ionicon: 'chevron-forward' },
  chevronUp: { sfSymbol: 'chevron.up', ionicon: 'chevron-up' },
  clock: { sfSymbol: 'clock', ionicon: 'time-outline' },
  close: { sfSymbol: 'xmark', ionicon: 'close' },
  cloud: { sfSymbol: 'icloud', ionicon: 'cloud-outline' },
  cloudDone: { sfSymbol: 'checkmark.icloud', ionicon: 'cloud-done-outline' },
  cloudDownload: { sfSymbol: 'icloud.and.arrow.down', ionicon: 'cloud-download-outline' },
  cloudOff: { sfSymbol: 'icloud.slash', ionicon: 'cloud-offline-outline' },
  directory: { sfSymbol: 'folder', ionicon: 'folder-outline' },
  edit: { sfSymbol: 'square.and.pencil', ionicon: 'create-outline' },
  error: { sfSymbol: 'exclamationmark.circle', ionicon: 'alert-circle-outline' },
  externalLink: { sfSymbol: 'arrow.up.right.square', ionicon: 'open-outline' },
  file: { sfSymbol: 'doc.text', ionicon: 'document-text-outline' },
  history: { sfSymbol: 'clock.arrow.circlepath', ionicon: 'timer-outline' },
  inbox: { sfSymbol: 'tray', ionicon: 'file-tray-outline' },
  info: { sfSymbol: 'info.circle', ionicon: 'information-circle-outline' },
  license: { sfSymbol: 'rosette', ionicon: 'ribbon-outline' },
  link: { sfSymbol: 'link', ionicon: 'link-outline' },
  lock: { sfSymbol: 'lock', ionicon: 'lock-closed-outline' },
  palette: { sfSymbol: 'paintpalette', ionicon: 'color-palette-outline' },
  paperclip: { sfSymbol: 'paperclip', ionicon: 'attach' },
  phone: { sfSymbol: 'iphone', ionicon: 'phone-portrait-outline' },
  photo: { sfSymbol: 'photo', ionicon: 'image-outline' },
  plus: { sfSymbol: 'plus', ionicon: 'add' },
  refresh: { sfSymbol: 'arrow.clockwise', ionicon: 'refresh' },
  scan: { sfSymbol: 'doc.viewfinder', ionicon: 'scan-outline' },
  search: { sfSymbol: 'magnifyingglass', ionicon: 'search-outline' },
  settings: { sfSymbol: 'gearshape', ionicon: 'settings-outline' },
  share: { sfSymbol: 'square.and.arrow.up', ionicon: 'share-social-outline' },
  shield: { sfSymbol: 'checkmark.shield', ionicon: 'shield-checkmark-outline' },
  star: { sfSymbol: 'star', ionicon: 'star-outline' },
  sync: { sfSymbol: 'arrow.triangle.2.circlepath', ionicon: 'sync' },
  table: { sfSymbol: 'tablecells', ionicon: 'list-outline' },
  trash: { sfSymbol: 'trash', ionicon: 'trash-outline' },
  undo: { sfSymbol: 'arrow.uturn.backward', ionicon: 'arrow-undo-outline' },
  warning: { sfSymbol: 'exclamationmark.triangle', ionicon: 'warning-outline' },
  zoom: { sfSymbol: 'arrow.up.left.and.arrow.down.right', ionicon: 'expand-outline' },
} as const satisfies Record<string, IconGlyph>;

export interface GlyphProps {
  name: keyof typeof ICON_GLYPHS;
  size: number;
  color: string;
}

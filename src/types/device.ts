export type Category =
  'os' | 'device' | 'display' | 'memory' | 'storage' | 'battery';

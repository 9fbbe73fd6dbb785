/** SheetJS without its legacy formats and code pages, at a quarter of the size. */
declare module 'xlsx/dist/xlsx.mini.min' {
  import * as SheetJS from 'xlsx';
  export default SheetJS;
}

export interface SqlPort {}

export interface FilesPort {}

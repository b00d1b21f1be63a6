export const onPlainHttp: boolean = false;

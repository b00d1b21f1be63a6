/** There a browser withholds the camera and notifications, whatever its settings say. */
export const onPlainHttp = !window.isSecureContext;

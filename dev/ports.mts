export const apiPort = Number(process.env.API_PORT ?? 8080);
export const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
export const metroPort = Number(process.env.RCT_METRO_PORT ?? 8081);

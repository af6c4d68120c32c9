// The tests have their own ports and database, so they can run beside `npm run dev`.
export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1');
databaseUrl.pathname = `/paperbark_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;

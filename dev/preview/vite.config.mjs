import { defineConfig } from "vite";

const API_URL = process.env.API_URL ?? "http://127.0.0.1:8000";

// The ".web" extensions select the browser files that the libraries themselves ship.
const extensions = [".web.js", ".web.jsx", ".mjs", ".js", ".jsx", ".json"];
// React Native libraries publish JSX in ".js" files.
const moduleTypes = { ".js": "jsx" };

export default defineConfig(({ mode }) => ({
    root: import.meta.dirname,
    define: { global: "globalThis", __DEV__: JSON.stringify(mode === "development") },
    resolve: { alias: { "react-native": "react-native-web" }, extensions },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    build: {
        // react-native-web marks its modules "use client", which has no meaning in this bundle.
        rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
        chunkSizeWarningLimit: 4000,
    },
    // `vite preview` inherits this proxy.
    server: {
        proxy: {
            "/api": { target: API_URL, ws: true, rewrite: path => path.replace(/^\/api/, "") },
        },
    },
}));

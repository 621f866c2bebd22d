const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's Babel workers inherit these variables. The process environment takes precedence over the file.
const environmentFile = path.join(__dirname, '.env');
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so a module that was cached with another address is stale.
  cacheVersion: `SOKURI_API_URL=${process.env.SOKURI_API_URL}`,
  resolver: { blockList: [/[\\/]server[\\/]\.(venv|data|mypy_cache)[\\/]/] },
});

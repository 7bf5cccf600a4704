// Generates firestore.rules from rules/, and firestore.indexes.json from the query definitions.
// With --check it writes nothing, and fails if either file is out of date.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildIndexConfig } from './lib/indexConfig.mjs';

const ROOT_URL = new URL('../../', import.meta.url);
const DOMAIN_URL = new URL('functions/src/domain/', ROOT_URL);

const readText = (path) => readFileSync(new URL(path, ROOT_URL), 'utf8');

function buildRules() {
    const sections = readdirSync(new URL('rules/', ROOT_URL))
        .filter((fileName) => fileName.endsWith('.rules'))
        .sort()
        .map((fileName) => `// ---- rules/${fileName}\n\n${readText(`rules/${fileName}`)}`);
    return `// Generated from rules/ by \`npm run build:firestore\`. Do not edit.
rules_version = '2';

service cloud.firestore {
    match /databases/{database}/documents {
${sections.join('\n').replace(/^(?=.)/gm, '        ')}    }
}
`;
}

async function buildIndexes() {
    const moduleUrls = readdirSync(DOMAIN_URL)
        .map((subject) => new URL(`${subject}/queries.js`, DOMAIN_URL))
        .filter(existsSync);
    const queryModules = await Promise.all(moduleUrls.map((url) => import(url)));
    return `${JSON.stringify(buildIndexConfig(queryModules), null, 4)}\n`;
}

const contentsByPath = { 'firestore.rules': buildRules(), 'firestore.indexes.json': await buildIndexes() };

for (const [path, content] of Object.entries(contentsByPath)) {
    if (!process.argv.includes('--check')) {
        writeFileSync(new URL(path, ROOT_URL), content);
    } else if (readText(path) !== content) {
        console.error(`${path} is out of date. Run "npm run build:firestore".`);
        process.exitCode = 1;
    }
}

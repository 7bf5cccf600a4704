import { createServer } from 'node:http';
import { ensureSampleSchool } from '../../sampleSchool/ensureSampleSchool.mjs';

/** Answers a POST once the sample school exists. Concurrent requests share one build. */
export function startSampleSchoolServer({ host, port }) {
    let pendingBuild = null;

    async function getStatusCode(request) {
        if (request.method !== 'POST') return 405;
        try {
            pendingBuild ??= ensureSampleSchool();
            await pendingBuild;
            return 204;
        } catch (error) {
            console.error('The sample school could not be built:', error);
            return 500;
        } finally {
            pendingBuild = null;
        }
    }

    return createServer(async (request, response) => {
        response.writeHead(await getStatusCode(request), { 'Access-Control-Allow-Origin': '*' }).end();
    }).listen(port, host);
}

import { getPorts } from '../test/emulators/ports';
import { appAddress } from './appAddress';

const { hostname, port } = new URL(`http://${appAddress}`);

export const host = hostname;
export const ports = getPorts(Number(port));

export function getOrigin(serviceName) {
    return `http://${host}:${ports[serviceName]}`;
}

import { createBackend } from './backend';
import { backgroundTask } from './backgroundTask';
import * as camera from './camera';
import * as clipboard from './clipboard';
import * as display from './display';
import * as files from './files';
import * as haptics from './haptics';
import { createId } from './ids';
import * as locale from './locale';
import * as outputFile from './outputFile';
import * as printer from './printer';
import * as pushGateway from './pushGateway';

export function createSignedInServices(firebaseApp) {
    return {
        backend: createBackend(firebaseApp),
        backgroundTask,
        camera,
        clipboard,
        createId,
        display,
        files,
        haptics,
        locale,
        outputFile,
        printer,
        pushGateway,
    };
}

import { useEffect, useState } from 'react';
import LoadingScreen from '../components/common/LoadingScreen';
import { ServicesContext, useServices } from '../context/ServicesContext';
import { loadSignedInStrings } from '../i18n/i18n';

async function loadSignedInApp(baseServices) {
    const [{ SignedInApp }, signedInServices] = await Promise.all([
        baseServices.importSignedInModule(),
        baseServices.loadSignedInServices(),
        loadSignedInStrings(),
    ]);
    return { SignedInApp, services: { ...baseServices, ...signedInServices } };
}

/** Loads the signed-in code on demand, which keeps Firestore and the navigators out of the first download. */
export default function SignedInLoader({ userId }) {
    const baseServices = useServices();
    const [{ SignedInApp, services, error }, setLoaded] = useState({});

    useEffect(() => {
        loadSignedInApp(baseServices).then(setLoaded, (loadError) => setLoaded({ error: loadError }));
    }, [baseServices]);

    if (error) throw error;
    if (!SignedInApp) return <LoadingScreen />;
    return (
        <ServicesContext value={services}>
            <SignedInApp userId={userId} />
        </ServicesContext>
    );
}

import { useEffect } from 'react';
import { FONT_FILES } from './fontFiles';

/** A browser draws in the system font until these arrive. FontFace keeps expo-font out of the first script. */
export function useAppFonts() {
    useEffect(() => {
        for (const [family, url] of Object.entries(FONT_FILES)) {
            document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
        }
    }, []);
    return true;
}

/**
 * English and German words for the generic parts of Portuguese names, as `tokenizeText` output. They let
 * "airport" find a stop named "Aeroporto" in a dataset without aliases.
 */
export const TRANSLATIONS: ReadonlyMap<string, readonly string[]> = new Map(
  Object.entries({
    aerodromo: ['airport', 'flughafen'],
    aerogare: ['airport', 'flughafen'],
    aeroporto: ['airport', 'flughafen'],
    escola: ['school', 'schule'],
    farol: ['lighthouse', 'leuchtturm'],
    hospital: ['krankenhaus'],
    igreja: ['church', 'kirche'],
    lagoa: ['lake'],
    maritima: ['ferry', 'fahre'],
    maritimo: ['ferry', 'fahre'],
    mercado: ['market', 'markt'],
    miradouro: ['viewpoint', 'aussichtspunkt'],
    museu: ['museum'],
    piscina: ['pool'],
    piscinas: ['pools'],
    praia: ['beach', 'strand'],
    vulcao: ['volcano', 'vulkan'],
  }),
);

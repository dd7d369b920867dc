import type { store as englishMessages } from '../en/store';

export const store: typeof englishMessages = {
  title: 'Negozio',
  productName: 'Gabarit Pro',
  banner: {
    offer: 'Negozio: foglio di viaggio e GPX',
    active: 'Attivo sul tuo account',
  },
  periods: {
    gabarit_pro_month: '1 mese',
    gabarit_pro_year: '1 anno',
  },
  buy: 'Acquista {{period}} a {{price}}',
  restore: 'Ripristina gli acquisti',
  active: 'Gabarit Pro è attivo',
  activeUntil: 'Fino al {{date}}. Esporta un percorso dal suo menu.',
  free: {
    title: 'Nessuna offerta in vendita',
    text: 'Tutte le funzioni sono disponibili, compresi foglio di viaggio ed esportazione GPX.',
  },
  safetyIsFree: 'La sicurezza resta gratuita: percorsi, conflitti, avvisi vocali, condivisione e segnalazioni.',
  terms:
    'Il pagamento avviene nel tuo app store, che mostra le condizioni di rinnovo prima dell’acquisto e permette di disdire.',
  purchaseFailed: 'L’acquisto non è andato a buon fine. Controlla il metodo di pagamento e riprova.',
  unreachable: 'L’app store non risponde. Controlla la connessione.',
  nothingToRestore: 'Nessun acquisto attivo trovato.',
  awaitingVerification: 'L’acquisto è salvato su questo telefono. Pro si attiva appena il server lo conferma.',
  queuedPurchase: 'Acquisto di Gabarit Pro',
  formats: {
    pdf: {
      title: 'Foglio di viaggio in PDF',
      summary: 'Da stampare per cabina e scorta',
      content: 'Convoglio, schema, conflitti, altezze da misurare, passaggi a livello, prescrizioni e svolte.',
      share: 'Condividi il PDF',
    },
    gpx: {
      title: 'Traccia GPX',
      summary: 'Per un altro GPS o software',
      content:
        'Il tracciato esatto, con i punti critici. Seguilo come traccia: se un altro GPS lo ricalcola, non è più verificato.',
      share: 'Condividi il GPX',
    },
  },
  export: {
    title: 'Esporta il percorso',
    locked: 'Le esportazioni fanno parte di Gabarit Pro.',
    seeOffers: 'Vedi le offerte',
    notReady: 'Non ancora esportabile',
    storedCheck: 'Impossibile verificare di nuovo il percorso. I file usano la verifica precedente ({{date}}).',
    missingCheck: 'Il percorso va verificato prima di esportarlo. Controlla la connessione.',
    failed: 'Impossibile creare il file. Libera spazio e riprova.',
  },
};

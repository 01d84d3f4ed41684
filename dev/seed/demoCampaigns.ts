import { randomUUID } from 'node:crypto';
import type { ShopClient } from '../shopClient';

/** Adds a sent campaign and a draft. */
export async function addDemoCampaigns(owner: ShopClient): Promise<void> {
  const sentId = randomUUID();
  await owner.request('saveCampaign', {
    id: sentId,
    subject: 'Nos champagnes de vignerons sont arrivés',
    body: 'Bonjour,\n\nTrois cuvées de la **Maison Aubry-Noël** vous attendent à la cave.\n\nÀ très vite !',
    segment: { kind: 'category', category: 'Bulles' },
    language: 'fr',
  });
  await owner.request('sendCampaign', { id: sentId });
  await owner.waitForCampaign(sentId);
  await owner.request('saveCampaign', {
    id: randomUUID(),
    subject: 'Dégustation samedi : les crus du Beaujolais',
    body: 'Bonjour,\n\nRendez-vous **samedi de 15 h à 19 h** pour goûter :\n\n- Morgon Côte du Py\n- Fleurie\n- Brouilly, *en magnum*\n\n[Réserver ma place](https://example.com/degustation)',
    segment: { kind: 'all' },
    language: 'fr',
  });
}

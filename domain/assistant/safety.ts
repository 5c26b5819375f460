import { foldedWords } from '../text/fold';

export const SAFETY_NOTE =
  'Not medical advice. See a clinician if symptoms are severe or don’t go away.';

/** `*` stands for any ending, and `-` joins the words of a phrase. */
const HEALTH_TERMS = `
  injur* hurt* pain pains painful* painkill* ache* aching achy sore* swell* swollen
  sprain* strain* tweak*-my twist*-my rolled-my broke-my pulled-my pulled-a tore torn
  ruptur* fractur* dislocat* bruis* blister* bleed* blood* wound wounds numb numbness
  tingl* cramp* spasm* inflam* tendon* tendin* ligament* pulley* menisc* acl splint*
  hernia* sciatic* plantar arthrit* bursit* concuss* headache* backache* migrain*
  dizz* lightheaded* light-headed faint* passed-out blacked-out nause* vomit* diarrh*
  palpitat* chest-tight* tight-chest short-of-breath shortness-of-breath cardiac
  heart-attack heart-condition* heart-problem* arrhythm* hypertens* asthma* diabet*
  epilep* seizure* allerg* infect* fever* flu covid cough* feel*-ill felt-ill been-ill m-ill
  am-ill was-ill illness* sick* disease*
  symptom* pregnan* anorex* bulim* eating-disorder* anemi* anaemi*
  frostbit* frostnip hypotherm* heatstroke heat-stroke sunstroke dehydrat* edema oedema
  ams hape hace doctor* physio physios physiother* physician* clinic* hospital* surg*
  diagnos* rehab* therap* medic* meds drug* pill pills prescri* antibiotic* steroid*
  cortison* ibuprofen paracetamol acetaminophen aspirin naproxen advil tylenol nsaid*
  diamox acetazolamide dexamethasone insulin inhaler* beta-blocker* supplement*
`;

const HEALTH_PATTERN = new RegExp(
  `\\b(${HEALTH_TERMS.trim()
    .replace(/\s+/g, '|')
    .replaceAll('-', ' ')
    .replaceAll('*', '\\w*')})\\b`,
);

/** Whether English text touches injury, illness or medicine. */
export function touchesHealth(text: string): boolean {
  return HEALTH_PATTERN.test(foldedWords(text).join(' '));
}

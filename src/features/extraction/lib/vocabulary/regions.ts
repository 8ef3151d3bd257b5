import { compileExactTerms, compileTerms, joinTerms } from './terms';

export const US_STATE = joinTerms`
  alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, georgia,
  hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland,
  massachusetts, michigan, minnesota, mississippi, missouri, montana, nebraska, nevada,
  new hampshire, new jersey, new mexico, new york, north carolina, north dakota, ohio, oklahoma,
  oregon, pennsylvania, rhode island, south carolina, south dakota, tennessee, texas, utah, vermont,
  virginia, washington, west virginia, wisconsin, wyoming, district of columbia`;

export const US_STATE_CODE = joinTerms`
  A[KLRZ], C[AOT], D[CE], FL, GA, HI, I[ADLN], K[SY], LA, M[ADEINOST], N[CDEHJMVY], O[HKR], PA, RI,
  S[CD], T[NX], UT, V[AT], W[AIVY]`;

const US_BODY = compileTerms`
  ${US_STATE}, united states, usa, american (?:[a-z]+ ){0,2}(?:association|academy|board|college|council|society|center),
  ancc, accme, acpe, ama pra, aafp, aanp, aapa, aoa, aota, apta, asha, aswb, nbcc, nasba, capce,
  nremt, arrt, asrt, aacn, aarc, ada cerp, agd pace, cdr, irs, mcle, state bar, state board, ce broker,
  board of (?:registered )?nursing, commission on dietetic registration, accreditation council for`;

/** "MD" and "PA" without a ZIP code are more often a person's degree. */
const US_ADDRESS = new RegExp(
  String.raw`\b${US_STATE_CODE},? \d{5}\b|[a-z], (?!MD|PA|MS|MA|DC|CT|MT|ND)${US_STATE_CODE}\b|\(\d{3}\) ?\d{3}-\d{4}`,
);

const DAY_FIRST_REGION = compileTerms`
  programme, licence, centre, organis(?:ation|ed|er), ltd, pty, gmbh, united kingdom, uk, england,
  scotland, wales, ireland, australia, new zealand, canada, india, south africa, europe(?:an)?, nhs,
  royal college, cpd`;

const CITY_AND_STATE = compileExactTerms`(?:[a-z.]+ ){0,2}[a-z]+,\s(?:${US_STATE}|${US_STATE_CODE})`;

export const isCityAndState = (text: string) => CITY_AND_STATE.test(text);

export const hasUsCue = (text: string) => US_BODY.test(text) || US_ADDRESS.test(text);

export const hasDayFirstRegionCue = (text: string) => DAY_FIRST_REGION.test(text);

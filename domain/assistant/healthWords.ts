// Each entry of these lists is a regular expression, in which `*` stands for any
// ending and `-` joins the words of a phrase. Apostrophes are left out, as in "cant".

/** Each of these is about health wherever it stands. */
export const HEALTH_TERMS = `
  injur* hurt* pain pains painful* painkill* agony ache* aching achy sore* swell* swoll?en
  sprain* strained niggl* twinge* throb* tore torn ruptur* fractur* dislocat* sublux*
  bruis* blister blisters blistered bleed* bled blood wound wounds wounded gash* flapper*
  pus stitches crutch* limp limped limping in-a-cast numb numbness tingl* pins-and-needles
  cramp cramps cramped cramping spasm* inflam* tendon* tendin* ligament* pulley* menisc*
  cartilage acl mcl tfcc it-band itbs splint splints hernia* sciatic* plantar fasciitis
  arthrit* bursit* synovit* epicondyl* impinge* carpal-tunnel whiplash paraly*
  (tennis|golfers|climbers)-elbow (runners|jumpers)-knee pulled-something
  concuss* headache* backache* migrain* dizz* vertigo woozy lightheaded* light-headed
  faint* (pass|passed|passing|black|blacked|blacking|knocked)-out knocked-myself-out
  blackout* unconscious* consciousness unresponsive (i|he|she|partner|friend)-collapsed
  slurr* disorient* hallucinat* (see|seeing|saw)-(stars|spots|double) snow-blind*
  nause* queasy vomit* (throw|throwing|threw|thrown)-up puk* diarrh* poison* venom*
  palpitat* wheez* gasping breathless* (short|shortness)-of-breath no-breath not-breathing
  cardiac cardiolog* angina afib heart-attack murmur pacemaker a-stroke clot clots
  arrhythm* tachycard* hypertens* asthma* diabet* hypoglyc* epilep* seizure* cancer
  osteo* thyroid* allerg* infect* fever* chills flu covid virus pneumonia bronchit* cough*
  (have|had|got|caught|with|after|over)-a-(bad-|head-)?cold unwell ill illness* sick*
  disease* syndrome* symptom* pregnan* postpartum menstru* menopaus* my-period* urine
  (missed|missing|no|had)-(a-)?periods?(?!-of) (giving|gave|given)-birth childbirth
  miscarr* c-section caesarean breastfeed* (stopped|barely|hardly|not)-eating starv*-myself
  anorex* bulim* eating-disorder* anemi* anaemi* deficien* insomnia depress* suicid*
  panic-attack* self-harm* (kill|harm)-myself
  frostbit* frostnip* hypotherm* shivering heatstroke heat-(stroke|exhaustion) sunstroke
  sunburn* dehydrat* edema oedema ams hape hace rash hives bitten stung snakebite lyme
  (tick|snake|dog|spider|insect)-bite* (bee|wasp)-sting*
  doctor* gp physio physios physiother* physician* clinic* hospital hospitali* ambulance
  emergency-room first-aid surgery surgeon* surgical x-ray* xray* mri diagnos* rehab*
  therap* medic* meds drug* pill pills prescri* vaccin* antibiotic* antihistamin* steroid*
  cortison* ibuprofen paracetamol acetaminophen aspirin naproxen diclofenac voltaren
  codeine advil tylenol nsaid* diamox acetazolamide dexamethasone insulin inhaler* epipen
  (a|high)-temperature (hit|struck)-by (landed|fell)-(badly|awkwardly|hard) (bad|nasty|ground)-fall decked
  (put|putting|bear|take)-(any-)?weight-on-it cant-(walk|stand-up|breathe|see-straight)
  (barely|hardly)-(walk|stand|breathe) enough-air (is|was|keeps|started)-spinning
  (room|world|everything)-(spins|spun)
  feel*-(awful|terrible|dreadful|foggy|off) my-speech (lost|losing|no)-feeling winded
  fell-(down|over|from|onto|on-my) (to|on)-(the|my)-helmet
  (broke|broken|cut|burn(ed|t)|twisted|tweaked|snapped|popped|damaged)-(something|myself)
  something-(just-)?(broke|snapped|popped|cracked|went|gave) (deep|nasty|bad)-cut
  (heard|felt)-(a|it)-(loud-)?(pop|crack|snap|crunch|tear|rip) wont-(bend|straighten)
  (an|my|the)-operation in-a-sling (a|knee|ankle|wrist)-brace
  (not|isnt)-responding keel*-over hopeless
  (caught-in|buried-by|buried-in)-an-avalanche (came|fell)-off-(my|the)-bike
  (had|after)-(an?|my|the)-(accident|crash) (exhausted|tired|fatigued?)-for-(weeks|months)
  (my|dark)-pee feel*-(shaky|confused|drowsy|groggy|strange|weird)
  beta-blocker* statin* supplements a-supplement creatine
`;

/** One ankle is mostly named because of some trouble. Training is of both. */
export const SINGLE_PARTS = `
  head skull forehead jaw nose tongue tooth eyes? ears? lips? teeth throat neck shoulder collarbone
  rotator-cuff arm bicep tricep elbow forearm wrist hand palm finger fingertip thumb
  knuckle pinky pinkie a2 a4 chest pec rib lung heart heartbeat pulse stomach belly
  abdomen gut spine disc tailbone pelvis hip groin glute leg thigh quad hamstring knee
  kneecap shin calf achilles ankle heel foot toe toenail fingernail skin bone joint nerve
  breath breathe breathing vision eyesight (my|in-the)-face
`;

export const OTHER_PARTS = `
  shoulders arms biceps triceps elbows forearms wrists hands palms
  fingers fingertips thumbs knuckles ribs lungs hips glutes legs thighs quads hamstrings
  knees shins calves ankles heels feet toes toenails bones joints muscle muscles back
`;

/** These mean trouble beside a part of the body. */
export const SIGNS = `
  broke broken break-(my|a) busted twist* tweaked tweaky wrenched pop pops popped popping
  snap snaps snapped snapping cracked cracking click* clunk* crunch(ed|ing|y) grinding
  tear tears ripped jammed jarred hyperextend* bang* bashed smashed smacked slammed
  whacked bump* knock* struck crushed stubbed scraped grazed sliced cut pinch(ed|ing)
  hit-(my|his|her|your|the) blow blew blown pulled rolled fell tripped crashed accident
  (gave|gives|giving|give)-(way|out) buckl(ed|es|ing) seized lock(ed|s|ing) tender lump*
  puffy sting* stabbing shooting sharp itch* burn(s|t|ed|ing) tight* stiff* strain* raw
  blurr* ringing flutter* pounding racing races raced thumping irregular erratic
  skip*-(a-)?beat* pressure crushing (red|blue|purple|black|white) discolo* deformed
  wont worr* on-fire went-crack tape taped taping ice-(my|a|the) slipped wobbl*
  unstable killing-me (acting|playing|flaring|flared|flares)-up bother* trouble*
  problem* issue* condition discomfort bad badly dodgy wrong not-right weird odd strange
  funny damag* heal healed healing (cant|barely|hardly)-(catch|move|bend|feel|straighten)
`;

/** These show that a part of the body is named for the sake of training it. */
export const TRAINING_AIMS = `
  train strength* strong* improv* build* develop* exercise-for exercises drills stretch
  stretches mobility flexib* stability warm-up technique position* placement endurance
  power weaker weakest weakness* limiter pumped help helps (good|ok|useful)-for
  (is|are|feel|feels|felt)-(fine|good|great|fresh|recovered|rested) a-(good|normal)
  how-(do|can|should|to|much|many|often|long|high|low) should which best ideal
  measure count protect keep-(my|the|your) ready better worth easy-runs?
  ok-to what-(heart|hand|foot|breathing) shoes boots socks gloves
`;

/** The language of training and gear, which would otherwise read as trouble. */
export const TRAINING_TALK = `
  back-(off|to|into|in|on|up|down|at|from|home) (get|getting|got|come|coming|came)-back
  (go|going|went|be|am|im|ease|cut|scale|dial|hold|turn|turned|step|bounce|way)-back
  (and|me|it|you|week|day|run|workout|session)-back keep*-(my|your|the)-\\w+-tight
  (i|we|to|then|and|or)-head head-(torch|lamp|wind|game|for-heights|start|coach)
  time-on-(my-|your-)?feet on-foot by-hand \\d+-(vertical-)?(feet|foot) (feet|foot)-of
  (first|last|final|one|single)-(leg|arm|hand) (other|second)-hand
  (hand|finger)-(jam|crack|board|hold|pocket)s? (heel|toe)-(hook|drop|strik|box)*
  (knee|arm)-bars? drop-knee* hip-(belt|hinge|thrust)* chest-(strap|press)* glute-bridge*
  (calf|leg|knee|heel)-(raise|press|plank|swing|lift|drive)s? foam-roll* lock(ed|ing)?-off*
  knee-push-ups? open-hand* twist-(my|your|the)-hips
  (leg|finger|arm|chest|glute|shoulder)-(day|session|work|training|strength|endurance|score|test|block)*
  (max|maximum|target|recovery|zone-\\d)-(heart-rate|pulse) (nose|nasal)-breathing
  heart-rate-(zone|monitor|strap|training|variability|recovery)* (racing|races)-(on|in|season)
  (legs|arms|fingers|forearms|shoulders|calves)(-\\w+){0,3}-(heavy|tired?|weak|flat)
  (boulder|steep|hard|easy|limit|no)-problem* pinch-(block|grip)*
  (broke|broken)-(in|into|up|down|even) fell-(behind|short|asleep|apart)
  (broke|break|hit)-(my|a|the)-(record|pb|pr|best|goal|target|plateau|streak)*
  tight-(schedule|budget|on-time) medicine-ball* sick-of faint-(trail|path|track)*
  (is-it|not)-(bad|wrong) a-cold-(day|night|morning|bivouac|bivy|shower|bath|start)
`;

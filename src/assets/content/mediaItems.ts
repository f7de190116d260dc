// Written by `npm run media:render` from scripts/media/scenes. Edit those instead.
import type { MediaItem } from '../../core/player/content';
import memesSoup from './media/memes-soup.webp';
import memesTyres from './media/memes-tyres.webp';
import memesHouseplant from './media/memes-houseplant.webp';
import memesDentist from './media/memes-dentist.webp';
import memesPatio from './media/memes-patio.webp';
import memesHorse from './media/memes-horse.webp';
import memesPosture from './media/memes-posture.webp';
import memesMoose from './media/memes-moose.webp';
import memesCyan from './media/memes-cyan.webp';
import memesCrab from './media/memes-crab.webp';
import memesRaisins from './media/memes-raisins.webp';
import memesPotatoProfile from './media/memes-potato-profile.webp';
import memesTortoiseProfile from './media/memes-tortoise-profile.webp';
import memesNormalMan from './media/memes-normal-man.webp';
import memesOutside from './media/memes-outside.webp';
import memesWindow from './media/memes-window.webp';
import memesRiver from './media/memes-river.webp';
import memesGuiltyGoose from './media/memes-guilty-goose.webp';
import memesBestPotatoes from './media/memes-best-potatoes.webp';
import memesBeans from './media/memes-beans.webp';
import memesOnion from './media/memes-onion.webp';
import memesWeirdTrick from './media/memes-weird-trick.webp';
import memesMeeting from './media/memes-meeting.webp';
import memesRoadGoose from './media/memes-road-goose.webp';
import memesNoComment from './media/memes-no-comment.webp';
import memesChase from './media/memes-chase.webp';
import memesPrinterWorks from './media/memes-printer-works.webp';
import memesIdeas from './media/memes-ideas.webp';
import memesCables from './media/memes-cables.webp';
import memesForces from './media/memes-forces.webp';
import memesRestraint from './media/memes-restraint.webp';
import memesRock from './media/memes-rock.webp';
import memesChairApe from './media/memes-chair-ape.webp';
import memesChicken from './media/memes-chicken.webp';
import memesTrolley from './media/memes-trolley.webp';
import memesSocks from './media/memes-socks.webp';
import memesLaundryChair from './media/memes-laundry-chair.webp';
import memesFax from './media/memes-fax.webp';
import memesUrgent from './media/memes-urgent.webp';
import memesInterview from './media/memes-interview.webp';
import memesNeck from './media/memes-neck.webp';
import memesBreadPlan from './media/memes-bread-plan.webp';
import memesSoak from './media/memes-soak.webp';
import memesBags from './media/memes-bags.webp';
import memesGoodBox from './media/memes-good-box.webp';
import memesCourier from './media/memes-courier.mp4';
import memesCorner from './media/memes-corner.mp4';
import memesPaint from './media/memes-paint.mp4';
import ickTrainers from './media/ick-trainers.webp';
import ickSoap from './media/ick-soap.webp';
import ickBread from './media/ick-bread.webp';
import ickMilk from './media/ick-milk.webp';
import ickSponge from './media/ick-sponge.webp';
import ickToothbrush from './media/ick-toothbrush.webp';
import ickPlaster from './media/ick-plaster.webp';
import ickApple from './media/ick-apple.webp';
import ickBusEgg from './media/ick-bus-egg.webp';
import ickCrumbs from './media/ick-crumbs.webp';
import ickKeyboard from './media/ick-keyboard.webp';
import ickSalad from './media/ick-salad.webp';
import ickSpaghetti from './media/ick-spaghetti.webp';
import ickSlug from './media/ick-slug.webp';
import ickCoffeeSkin from './media/ick-coffee-skin.webp';
import ickBinJuice from './media/ick-bin-juice.webp';
import ickOldPotato from './media/ick-old-potato.webp';
import ickSandwich from './media/ick-sandwich.webp';
import ickWetSock from './media/ick-wet-sock.mp4';
import ickBiscuit from './media/ick-biscuit.mp4';
import ickPlughole from './media/ick-plughole.mp4';
import stoicHeadland from './media/stoic-headland.mp4';
import stoicRiver from './media/stoic-river.mp4';
import stoicBay from './media/stoic-bay.mp4';

export const MEDIA_ITEMS: MediaItem[] = [
    {
        id: 'memes-soup',
        style: 'memes',
        type: 'image',
        body: 'A text conversation. Grandma. Grandma: soup recipes leek. You: Grandma, this isn’t the search box. Grandma: sorry dear. Grandma: soup recipes leek please.',
        mediaAsset: memesSoup,
    },
    {
        id: 'memes-tyres',
        style: 'memes',
        type: 'image',
        body: 'A text conversation. Dad. Dad: We need to talk. You: What’s happened?? Dad: Are you sitting down. Dad: When did you last check your tyre pressure.',
        mediaAsset: memesTyres,
    },
    {
        id: 'memes-houseplant',
        style: 'memes',
        type: 'image',
        body: 'A text conversation with a wilted flower. Houseplant. Houseplant: u up? You: who is this. Houseplant: it has been 19 days. Houseplant: i can see the tap, you know.',
        mediaAsset: memesHouseplant,
    },
    {
        id: 'memes-dentist',
        style: 'memes',
        type: 'image',
        body: 'A text conversation. Brain. You: Distract me. Brain: In 2016 you ended a call to the dentist with “love you”. You: Not that. Brain: He said “thank you”.',
        mediaAsset: memesDentist,
    },
    {
        id: 'memes-patio',
        style: 'memes',
        type: 'image',
        body: 'An incoming call with two green buttons. Your uncle. Has 400 photos of the new patio. Accept. Also accept.',
        mediaAsset: memesPatio,
    },
    {
        id: 'memes-horse',
        style: 'memes',
        type: 'image',
        body: 'An incoming call. A horse. Won’t say how he got this number. Neigh. Hay.',
        mediaAsset: memesHorse,
    },
    {
        id: 'memes-posture',
        style: 'memes',
        type: 'image',
        body: 'An incoming call from a curled-up prawn. Your spine. Calling about the way you’re sitting. Pay later. Sit up.',
        mediaAsset: memesPosture,
    },
    {
        id: 'memes-moose',
        style: 'memes',
        type: 'image',
        body: 'An error message, surrounded by moose. The mood could not be found. Did you mean: the moose? Yes. More moose.',
        mediaAsset: memesMoose,
    },
    {
        id: 'memes-cyan',
        style: 'memes',
        type: 'image',
        body: 'An error message from a printer. Stopped: low on cyan. Nothing here needs cyan. The printer would just like some. Give cyan. Beg.',
        mediaAsset: memesCyan,
    },
    {
        id: 'memes-crab',
        style: 'memes',
        type: 'image',
        body: 'An update message, surrounded by crabs. Installing crab 3 of 9,000. Do not turn off your device. Things may go sideways. Why. Keep crabs.',
        mediaAsset: memesCrab,
    },
    {
        id: 'memes-raisins',
        style: 'memes',
        type: 'image',
        body: 'A cookie notice. This site uses cookies. They look like chocolate chip. They are raisin. Accept all. Grieve.',
        mediaAsset: memesRaisins,
    },
    {
        id: 'memes-potato-profile',
        style: 'memes',
        type: 'image',
        body: 'The dating profile of a sprouting potato. Potato, 54. 2 metres away, in your cupboard. Ready to put down roots. Have already started.',
        mediaAsset: memesPotatoProfile,
    },
    {
        id: 'memes-tortoise-profile',
        style: 'memes',
        type: 'image',
        body: 'The dating profile of a tortoise in a sun hat. Tortoise, 187. 40 metres away (three days). Taking things slowly. Just got out of a long-term hedge.',
        mediaAsset: memesTortoiseProfile,
    },
    {
        id: 'memes-normal-man',
        style: 'memes',
        type: 'image',
        body: 'The dating profile of three raccoons in one coat. Normal Man, 34. Just outside. I enjoy job and having one body. When is your bin day?',
        mediaAsset: memesNormalMan,
    },
    {
        id: 'memes-outside',
        style: 'memes',
        type: 'image',
        body: 'A review by a dog. Outside. 5 out of 5 stars. Been 4,000 times. Cannot believe it is still there. Somebody had left a free stick.',
        mediaAsset: memesOutside,
    },
    {
        id: 'memes-window',
        style: 'memes',
        type: 'image',
        body: 'A review by a fly. Window. 1 out of 5 stars. Looks exactly like the way out. Tried it 600 times. Staff did nothing. Will try again.',
        mediaAsset: memesWindow,
    },
    {
        id: 'memes-river',
        style: 'memes',
        type: 'image',
        body: 'A review by a beaver. The river. 1 out of 5 stars. Somebody has left it running. Again. I suppose I will have to deal with it myself.',
        mediaAsset: memesRiver,
    },
    {
        id: 'memes-guilty-goose',
        style: 'memes',
        type: 'image',
        body: 'A picture test with six geese, one in dark glasses with a stolen baguette. Select the goose who has never seen your baguette.',
        mediaAsset: memesGuiltyGoose,
    },
    {
        id: 'memes-best-potatoes',
        style: 'memes',
        type: 'image',
        body: 'A picture test with six potatoes, all ticked. Select every potato that is doing its best.',
        mediaAsset: memesBestPotatoes,
    },
    {
        id: 'memes-beans',
        style: 'memes',
        type: 'image',
        body: 'A loud advert with three tins. Cold beans in your area. They do not want to meet you. They are beans. View beans.',
        mediaAsset: memesBeans,
    },
    {
        id: 'memes-onion',
        style: 'memes',
        type: 'image',
        body: 'A loud advert with an onion on a plinth. Our millionth visitor. You have won an onion. Claim onion.',
        mediaAsset: memesOnion,
    },
    {
        id: 'memes-weird-trick',
        style: 'memes',
        type: 'image',
        body: 'A loud advert with a sloth. Doctors are fine with him. Local sloth feels better with one weird trick: going to bed. Learn less.',
        mediaAsset: memesWeirdTrick,
    },
    {
        id: 'memes-meeting',
        style: 'memes',
        type: 'image',
        body: 'A video meeting of a cow, the top of a bald head, a llama and a printer. This urge could have been an email. Finance (on moot). Grandad. Legal. Printer (host).',
        mediaAsset: memesMeeting,
    },
    {
        id: 'memes-road-goose',
        style: 'memes',
        type: 'image',
        body: 'A goose holds up a bus and a car. Breaking news. Goose enters ninth hour of standing in road. Demands still unknown.',
        mediaAsset: memesRoadGoose,
    },
    {
        id: 'memes-no-comment',
        style: 'memes',
        type: 'image',
        body: 'A potato at a press conference. Breaking news. Local potato declines to comment. Lawyer also a potato.',
        mediaAsset: memesNoComment,
    },
    {
        id: 'memes-chase',
        style: 'memes',
        type: 'image',
        body: 'Two police cars follow a snail. Breaking news. Police chase enters its fourth year. Suspect nearing end of street.',
        mediaAsset: memesChase,
    },
    {
        id: 'memes-printer-works',
        style: 'memes',
        type: 'image',
        body: 'People stare in shock at a printer. Breaking news. Printer works on first attempt. Experts ask what it is planning.',
        mediaAsset: memesPrinterWorks,
    },
    {
        id: 'memes-ideas',
        style: 'memes',
        type: 'image',
        body: 'A pie chart that is nearly all its first slice. Good ideas at 2 a.m. Going to sleep. Toast. Cutting your own hair.',
        mediaAsset: memesIdeas,
    },
    {
        id: 'memes-cables',
        style: 'memes',
        type: 'image',
        body: 'A pie chart whose last slice is missing. The cable drawer. For a camera lost in 2009. Unknown, so must be kept. The one you need.',
        mediaAsset: memesCables,
    },
    {
        id: 'memes-forces',
        style: 'memes',
        type: 'image',
        body: 'A bar chart whose last bar runs off the page. The strongest forces known to science. An urge. Gravity. Porridge, dried onto a bowl.',
        mediaAsset: memesForces,
    },
    {
        id: 'memes-restraint',
        style: 'memes',
        type: 'image',
        body: 'A motivational poster of a tyrannosaur and a phone on the ground. Restraint. No screen time all day. He cannot reach it.',
        mediaAsset: memesRestraint,
    },
    {
        id: 'memes-rock',
        style: 'memes',
        type: 'image',
        body: 'A motivational poster of a rock with a medal. Humility. On a 400-million-year streak. Has never brought it up.',
        mediaAsset: memesRock,
    },
    {
        id: 'memes-chair-ape',
        style: 'memes',
        type: 'image',
        body: 'A motivational poster of an orangutan at a desk. Confidence. No idea what this meeting is. He is chairing it.',
        mediaAsset: memesChairApe,
    },
    {
        id: 'memes-chicken',
        style: 'memes',
        type: 'image',
        body: 'A motivational poster of a chicken that has crossed a road. Boundaries. He had his reasons for crossing. Please stop asking.',
        mediaAsset: memesChicken,
    },
    {
        id: 'memes-trolley',
        style: 'memes',
        type: 'image',
        body: 'A nature film of a shopping trolley in water at sunset. Each spring, the trolley returns to the canal where it was born.',
        mediaAsset: memesTrolley,
    },
    {
        id: 'memes-socks',
        style: 'memes',
        type: 'image',
        body: 'A nature film of two socks on the ice. Socks pair for life. Life is about two washes.',
        mediaAsset: memesSocks,
    },
    {
        id: 'memes-laundry-chair',
        style: 'memes',
        type: 'image',
        body: 'A nature film of a chair heaped with clothes on the savannah. The bedroom chair can carry forty times its own weight.',
        mediaAsset: memesLaundryChair,
    },
    {
        id: 'memes-fax',
        style: 'memes',
        type: 'image',
        body: 'A nature film of a fax machine under the moon. The last fax machine calls out. Far away, a pharmacy answers.',
        mediaAsset: memesFax,
    },
    {
        id: 'memes-urgent',
        style: 'memes',
        type: 'image',
        body: 'A comic of a brain and a stone head. Brain: I need something RIGHT NOW. Stone head: Give it a minute. Brain: Oh. It’s gone. Stone head: 800 years. Works every time.',
        mediaAsset: memesUrgent,
    },
    {
        id: 'memes-interview',
        style: 'memes',
        type: 'image',
        body: 'A comic of an owl interviewing a cat. Owl: Why did you leave the job? Cat: The door was open. Owl: And why do you want it back? Cat: They shut the door.',
        mediaAsset: memesInterview,
    },
    {
        id: 'memes-neck',
        style: 'memes',
        type: 'image',
        body: 'A comic of a frog examining a worm. Frog: Where do you hold your stress? Worm: In my neck. Frog: And where does the neck end? Worm: It doesn’t, doctor.',
        mediaAsset: memesNeck,
    },
    {
        id: 'memes-bread-plan',
        style: 'memes',
        type: 'image',
        body: 'A comic of a badger advising a duck. Badger: What is your five-year plan? Duck: Bread. Badger: And after the bread? Duck: What do you mean, “after”?',
        mediaAsset: memesBreadPlan,
    },
    {
        id: 'memes-soak',
        style: 'memes',
        type: 'image',
        body: 'An oil painting of a pan of grey water. Pan, Left to Soak. Flatmate, 2019 to present. The artist says he is getting to it.',
        mediaAsset: memesSoak,
    },
    {
        id: 'memes-bags',
        style: 'memes',
        type: 'image',
        body: 'An oil painting of bags inside bags. Bag of Other Bags. On loan from under the sink. Has never once been taken to the shop.',
        mediaAsset: memesBags,
    },
    {
        id: 'memes-good-box',
        style: 'memes',
        type: 'image',
        body: 'An oil painting of a cardboard box with a halo. A Really Good Box. Cardboard, kept just in case. Has outlived the thing that came in it.',
        mediaAsset: memesGoodBox,
    },
    {
        id: 'memes-courier',
        style: 'memes',
        type: 'video',
        body: 'A snail crawls toward a letterbox, then turns back for the parcel. Your excitement is out for delivery. Your driver has forgotten the parcel.',
        mediaAsset: memesCourier,
    },
    {
        id: 'memes-corner',
        style: 'memes',
        type: 'video',
        body: 'A potato bounces around like a screensaver. Please wait until the potato hits the corner. He was very close that time.',
        mediaAsset: memesCorner,
    },
    {
        id: 'memes-paint',
        style: 'memes',
        type: 'video',
        body: 'Three animals watch a painted wall, and cheer. You join us live for the final of the paint drying. And it’s touch-dry. Absolute scenes here.',
        mediaAsset: memesPaint,
    },
    {
        id: 'ick-trainers',
        style: 'ick',
        type: 'image',
        body: 'A steaming trainer in a puddle. Yesterday’s trainers. Still wet. No socks.',
        mediaAsset: ickTrainers,
    },
    {
        id: 'ick-soap',
        style: 'ick',
        type: 'image',
        body: 'A bar of soap with a long hair in it. The shared soap has a hair. It will not rinse off.',
        mediaAsset: ickSoap,
    },
    {
        id: 'ick-bread',
        style: 'ick',
        type: 'image',
        body: 'A loaf with furry blue spots. You notice this after the second slice.',
        mediaAsset: ickBread,
    },
    {
        id: 'ick-milk',
        style: 'ick',
        type: 'image',
        body: 'Lumps fall from a milk carton into a mug. The milk comes out in instalments.',
        mediaAsset: ickMilk,
    },
    {
        id: 'ick-sponge',
        style: 'ick',
        type: 'image',
        body: 'A stained sponge leaking grey water. The office sponge. Nobody remembers it arriving.',
        mediaAsset: ickSponge,
    },
    {
        id: 'ick-toothbrush',
        style: 'ick',
        type: 'image',
        body: 'A dripping toothbrush with splayed bristles. Your toothbrush is already wet. You have not used it.',
        mediaAsset: ickToothbrush,
    },
    {
        id: 'ick-plaster',
        style: 'ick',
        type: 'image',
        body: 'A used plaster floats in a swimming pool. A plaster in the pool. It is following you.',
        mediaAsset: ickPlaster,
    },
    {
        id: 'ick-apple',
        style: 'ick',
        type: 'image',
        body: 'A bruised apple. The apple makes no sound at all when you bite it.',
        mediaAsset: ickApple,
    },
    {
        id: 'ick-bus-egg',
        style: 'ick',
        type: 'image',
        body: 'A boiled egg and bits of shell by a steamed-up window. A hot bus. No windows open. He is peeling a third egg.',
        mediaAsset: ickBusEgg,
    },
    {
        id: 'ick-crumbs',
        style: 'ick',
        type: 'image',
        body: 'A bed sheet covered in crumbs. Toast crumbs in the hotel bed. You have not had toast.',
        mediaAsset: ickCrumbs,
    },
    {
        id: 'ick-keyboard',
        style: 'ick',
        type: 'image',
        body: 'Crumbs and hair fall from a keyboard. Turn the keyboard over and tap. Some of that is not food.',
        mediaAsset: ickKeyboard,
    },
    {
        id: 'ick-salad',
        style: 'ick',
        type: 'image',
        body: 'A bag of leaves sinking into brown liquid. The bag of salad has become a drink.',
        mediaAsset: ickSalad,
    },
    {
        id: 'ick-spaghetti',
        style: 'ick',
        type: 'image',
        body: 'A long hair rises from a plate of spaghetti. One strand is not spaghetti. You have swallowed half of it.',
        mediaAsset: ickSpaghetti,
    },
    {
        id: 'ick-slug',
        style: 'ick',
        type: 'image',
        body: 'A slug crosses a patio at night. Dark patio. No shoes. There used to be two of these.',
        mediaAsset: ickSlug,
    },
    {
        id: 'ick-coffee-skin',
        style: 'ick',
        type: 'image',
        body: 'A wrinkled skin hangs over the rim of a mug. The coffee has grown a skin. It comes with the first sip.',
        mediaAsset: ickCoffeeSkin,
    },
    {
        id: 'ick-bin-juice',
        style: 'ick',
        type: 'image',
        body: 'A leaking bin bag. The bin bag is dripping. It has found your ankle.',
        mediaAsset: ickBinJuice,
    },
    {
        id: 'ick-old-potato',
        style: 'ick',
        type: 'image',
        body: 'A potato with long pale shoots. The potato at the back. It has gone liquid underneath.',
        mediaAsset: ickOldPotato,
    },
    {
        id: 'ick-sandwich',
        style: 'ick',
        type: 'image',
        body: 'A sandwich in a pink puddle. In a warm bag since seven. The bread is now a paste.',
        mediaAsset: ickSandwich,
    },
    {
        id: 'ick-wet-sock',
        style: 'ick',
        type: 'video',
        body: 'A white sock steps in a puddle and soaks it up. Fresh socks. Kitchen floor. You did not spill anything.',
        mediaAsset: ickWetSock,
    },
    {
        id: 'ick-biscuit',
        style: 'ick',
        type: 'video',
        body: 'Half of a dunked biscuit drops into a mug of tea. It will be waiting for you in the last mouthful.',
        mediaAsset: ickBiscuit,
    },
    {
        id: 'ick-plughole',
        style: 'ick',
        type: 'video',
        body: 'An endless rope of hair is pulled from a plughole. Just one hair in the plughole. It has brought its family.',
        mediaAsset: ickPlughole,
    },
    {
        id: 'stoic-headland',
        style: 'stoic',
        type: 'video',
        body: 'Waves rise and fall around a rock. Be like the headland. The waves keep breaking on it. It stands, and the water around it grows quiet. Marcus Aurelius, Meditations 4.49.',
        attribution: 'Marcus Aurelius, Meditations 4.49',
        mediaAsset: stoicHeadland,
    },
    {
        id: 'stoic-river',
        style: 'stoic',
        type: 'video',
        body: 'Leaves drift past on a river. Time is a river. A thing is hardly seen before it is carried past. Another comes, and that will be carried off too. Marcus Aurelius, Meditations 4.43.',
        attribution: 'Marcus Aurelius, Meditations 4.43',
        mediaAsset: stoicRiver,
    },
    {
        id: 'stoic-bay',
        style: 'stoic',
        type: 'video',
        body: 'A small boat rests in a calm bay. Let the judgement go whenever you choose. Like a sailor rounding the cape, you find calm, and a bay without waves. Marcus Aurelius, Meditations 12.22.',
        attribution: 'Marcus Aurelius, Meditations 12.22',
        mediaAsset: stoicBay,
    },
];

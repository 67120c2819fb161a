import firstPlaceMedal from "@iconify-icons/fluent-emoji-flat/1st-place-medal"
import abacus from "@iconify-icons/fluent-emoji-flat/abacus"
import airplane from "@iconify-icons/fluent-emoji-flat/airplane"
import alarmClock from "@iconify-icons/fluent-emoji-flat/alarm-clock"
import artistPalette from "@iconify-icons/fluent-emoji-flat/artist-palette"
import automobile from "@iconify-icons/fluent-emoji-flat/automobile"
import backpack from "@iconify-icons/fluent-emoji-flat/backpack"
import balloon from "@iconify-icons/fluent-emoji-flat/balloon"
import banana from "@iconify-icons/fluent-emoji-flat/banana"
import bank from "@iconify-icons/fluent-emoji-flat/bank"
import barChart from "@iconify-icons/fluent-emoji-flat/bar-chart"
import basket from "@iconify-icons/fluent-emoji-flat/basket"
import basketball from "@iconify-icons/fluent-emoji-flat/basketball"
import bathtub from "@iconify-icons/fluent-emoji-flat/bathtub"
import bed from "@iconify-icons/fluent-emoji-flat/bed"
import bell from "@iconify-icons/fluent-emoji-flat/bell"
import bentoBox from "@iconify-icons/fluent-emoji-flat/bento-box"
import beverageBox from "@iconify-icons/fluent-emoji-flat/beverage-box"
import bicycle from "@iconify-icons/fluent-emoji-flat/bicycle"
import birthdayCake from "@iconify-icons/fluent-emoji-flat/birthday-cake"
import books from "@iconify-icons/fluent-emoji-flat/books"
import bread from "@iconify-icons/fluent-emoji-flat/bread"
import broccoli from "@iconify-icons/fluent-emoji-flat/broccoli"
import broom from "@iconify-icons/fluent-emoji-flat/broom"
import bullseye from "@iconify-icons/fluent-emoji-flat/bullseye"
import burrito from "@iconify-icons/fluent-emoji-flat/burrito"
import bus from "@iconify-icons/fluent-emoji-flat/bus"
import bustsInSilhouette from "@iconify-icons/fluent-emoji-flat/busts-in-silhouette"
import camel from "@iconify-icons/fluent-emoji-flat/camel"
import camera from "@iconify-icons/fluent-emoji-flat/camera"
import camping from "@iconify-icons/fluent-emoji-flat/camping"
import castle from "@iconify-icons/fluent-emoji-flat/castle"
import catFace from "@iconify-icons/fluent-emoji-flat/cat-face"
import chartIncreasing from "@iconify-icons/fluent-emoji-flat/chart-increasing"
import checkMarkButton from "@iconify-icons/fluent-emoji-flat/check-mark-button"
import cheeseWedge from "@iconify-icons/fluent-emoji-flat/cheese-wedge"
import clapperBoard from "@iconify-icons/fluent-emoji-flat/clapper-board"
import clappingHands from "@iconify-icons/fluent-emoji-flat/clapping-hands"
import clipboard from "@iconify-icons/fluent-emoji-flat/clipboard"
import cloud from "@iconify-icons/fluent-emoji-flat/cloud"
import coin from "@iconify-icons/fluent-emoji-flat/coin"
import cookie from "@iconify-icons/fluent-emoji-flat/cookie"
import crayon from "@iconify-icons/fluent-emoji-flat/crayon"
import creditCard from "@iconify-icons/fluent-emoji-flat/credit-card"
import crescentMoon from "@iconify-icons/fluent-emoji-flat/crescent-moon"
import croissant from "@iconify-icons/fluent-emoji-flat/croissant"
import crown from "@iconify-icons/fluent-emoji-flat/crown"
import cupcake from "@iconify-icons/fluent-emoji-flat/cupcake"
import curryRice from "@iconify-icons/fluent-emoji-flat/curry-rice"
import deciduousTree from "@iconify-icons/fluent-emoji-flat/deciduous-tree"
import dogFace from "@iconify-icons/fluent-emoji-flat/dog-face"
import dollarBanknote from "@iconify-icons/fluent-emoji-flat/dollar-banknote"
import doughnut from "@iconify-icons/fluent-emoji-flat/doughnut"
import droplet from "@iconify-icons/fluent-emoji-flat/droplet"
import envelope from "@iconify-icons/fluent-emoji-flat/envelope"
import faceWithThermometer from "@iconify-icons/fluent-emoji-flat/face-with-thermometer"
import falafel from "@iconify-icons/fluent-emoji-flat/falafel"
import ferrisWheel from "@iconify-icons/fluent-emoji-flat/ferris-wheel"
import fire from "@iconify-icons/fluent-emoji-flat/fire"
import forkAndKnifeWithPlate from "@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate"
import gemStone from "@iconify-icons/fluent-emoji-flat/gem-stone"
import glassOfMilk from "@iconify-icons/fluent-emoji-flat/glass-of-milk"
import globeShowingEuropeAfrica from "@iconify-icons/fluent-emoji-flat/globe-showing-europe-africa"
import glowingStar from "@iconify-icons/fluent-emoji-flat/glowing-star"
import graduationCap from "@iconify-icons/fluent-emoji-flat/graduation-cap"
import grapes from "@iconify-icons/fluent-emoji-flat/grapes"
import greenSalad from "@iconify-icons/fluent-emoji-flat/green-salad"
import hamburger from "@iconify-icons/fluent-emoji-flat/hamburger"
import handshake from "@iconify-icons/fluent-emoji-flat/handshake"
import headphone from "@iconify-icons/fluent-emoji-flat/headphone"
import hourglassNotDone from "@iconify-icons/fluent-emoji-flat/hourglass-not-done"
import houseWithGarden from "@iconify-icons/fluent-emoji-flat/house-with-garden"
import identificationCard from "@iconify-icons/fluent-emoji-flat/identification-card"
import key from "@iconify-icons/fluent-emoji-flat/key"
import laptop from "@iconify-icons/fluent-emoji-flat/laptop"
import lightBulb from "@iconify-icons/fluent-emoji-flat/light-bulb"
import locked from "@iconify-icons/fluent-emoji-flat/locked"
import magicWand from "@iconify-icons/fluent-emoji-flat/magic-wand"
import magnifyingGlassTiltedLeft from "@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left"
import megaphone from "@iconify-icons/fluent-emoji-flat/megaphone"
import memo from "@iconify-icons/fluent-emoji-flat/memo"
import microscope from "@iconify-icons/fluent-emoji-flat/microscope"
import mobilePhone from "@iconify-icons/fluent-emoji-flat/mobile-phone"
import moneyBag from "@iconify-icons/fluent-emoji-flat/money-bag"
import mosque from "@iconify-icons/fluent-emoji-flat/mosque"
import musicalNotes from "@iconify-icons/fluent-emoji-flat/musical-notes"
import notebook from "@iconify-icons/fluent-emoji-flat/notebook"
import officeBuilding from "@iconify-icons/fluent-emoji-flat/office-building"
import openBook from "@iconify-icons/fluent-emoji-flat/open-book"
import pancakes from "@iconify-icons/fluent-emoji-flat/pancakes"
import partyPopper from "@iconify-icons/fluent-emoji-flat/party-popper"
import pencil from "@iconify-icons/fluent-emoji-flat/pencil"
import performingArts from "@iconify-icons/fluent-emoji-flat/performing-arts"
import pizza from "@iconify-icons/fluent-emoji-flat/pizza"
import popcorn from "@iconify-icons/fluent-emoji-flat/popcorn"
import pottedPlant from "@iconify-icons/fluent-emoji-flat/potted-plant"
import poultryLeg from "@iconify-icons/fluent-emoji-flat/poultry-leg"
import purse from "@iconify-icons/fluent-emoji-flat/purse"
import puzzlePiece from "@iconify-icons/fluent-emoji-flat/puzzle-piece"
import receipt from "@iconify-icons/fluent-emoji-flat/receipt"
import redApple from "@iconify-icons/fluent-emoji-flat/red-apple"
import redHeart from "@iconify-icons/fluent-emoji-flat/red-heart"
import rocket from "@iconify-icons/fluent-emoji-flat/rocket"
import rollerSkate from "@iconify-icons/fluent-emoji-flat/roller-skate"
import roundPushpin from "@iconify-icons/fluent-emoji-flat/round-pushpin"
import runningShoe from "@iconify-icons/fluent-emoji-flat/running-shoe"
import sandwich from "@iconify-icons/fluent-emoji-flat/sandwich"
import satelliteAntenna from "@iconify-icons/fluent-emoji-flat/satellite-antenna"
import sauropod from "@iconify-icons/fluent-emoji-flat/sauropod"
import school from "@iconify-icons/fluent-emoji-flat/school"
import scroll from "@iconify-icons/fluent-emoji-flat/scroll"
import seedling from "@iconify-icons/fluent-emoji-flat/seedling"
import shield from "@iconify-icons/fluent-emoji-flat/shield"
import shoppingBags from "@iconify-icons/fluent-emoji-flat/shopping-bags"
import smilingFaceWithHearts from "@iconify-icons/fluent-emoji-flat/smiling-face-with-hearts"
import soap from "@iconify-icons/fluent-emoji-flat/soap"
import soccerBall from "@iconify-icons/fluent-emoji-flat/soccer-ball"
import softIceCream from "@iconify-icons/fluent-emoji-flat/soft-ice-cream"
import spaghetti from "@iconify-icons/fluent-emoji-flat/spaghetti"
import sparkles from "@iconify-icons/fluent-emoji-flat/sparkles"
import speechBalloon from "@iconify-icons/fluent-emoji-flat/speech-balloon"
import spiralCalendar from "@iconify-icons/fluent-emoji-flat/spiral-calendar"
import sportsMedal from "@iconify-icons/fluent-emoji-flat/sports-medal"
import star from "@iconify-icons/fluent-emoji-flat/star"
import steamingBowl from "@iconify-icons/fluent-emoji-flat/steaming-bowl"
import straightRuler from "@iconify-icons/fluent-emoji-flat/straight-ruler"
import strawberry from "@iconify-icons/fluent-emoji-flat/strawberry"
import stuffedFlatbread from "@iconify-icons/fluent-emoji-flat/stuffed-flatbread"
import sun from "@iconify-icons/fluent-emoji-flat/sun"
import tShirt from "@iconify-icons/fluent-emoji-flat/t-shirt"
import teddyBear from "@iconify-icons/fluent-emoji-flat/teddy-bear"
import telescope from "@iconify-icons/fluent-emoji-flat/telescope"
import television from "@iconify-icons/fluent-emoji-flat/television"
import testTube from "@iconify-icons/fluent-emoji-flat/test-tube"
import thumbsUp from "@iconify-icons/fluent-emoji-flat/thumbs-up"
import ticket from "@iconify-icons/fluent-emoji-flat/ticket"
import toothbrush from "@iconify-icons/fluent-emoji-flat/toothbrush"
import trophy from "@iconify-icons/fluent-emoji-flat/trophy"
import tropicalFish from "@iconify-icons/fluent-emoji-flat/tropical-fish"
import warning from "@iconify-icons/fluent-emoji-flat/warning"
import wastebasket from "@iconify-icons/fluent-emoji-flat/wastebasket"
import worldMap from "@iconify-icons/fluent-emoji-flat/world-map"
import wrappedGift from "@iconify-icons/fluent-emoji-flat/wrapped-gift"
import type { IllustrationName } from "@najma/domain"
import type { Tone } from "./theme"

/** Each picture's SVG body on a 32×32 grid, and the tone of the tile behind it. */
export const illustrations: Record<IllustrationName, [icon: { body: string }, tone: Tone]> = {
	abacus: [abacus, "blue"],
	airplane: [airplane, "blue"],
	alarmClock: [alarmClock, "pink"],
	artistPalette: [artistPalette, "violet"],
	automobile: [automobile, "blue"],
	backpack: [backpack, "pink"],
	balloon: [balloon, "pink"],
	banana: [banana, "gold"],
	bank: [bank, "blue"],
	barChart: [barChart, "blue"],
	basket: [basket, "orange"],
	basketball: [basketball, "orange"],
	bathtub: [bathtub, "blue"],
	bed: [bed, "blue"],
	bell: [bell, "gold"],
	bentoBox: [bentoBox, "orange"],
	beverageBox: [beverageBox, "orange"],
	bicycle: [bicycle, "green"],
	birthdayCake: [birthdayCake, "pink"],
	books: [books, "green"],
	bread: [bread, "orange"],
	broccoli: [broccoli, "green"],
	broom: [broom, "green"],
	bullseye: [bullseye, "pink"],
	burrito: [burrito, "orange"],
	bus: [bus, "blue"],
	bustsInSilhouette: [bustsInSilhouette, "violet"],
	camel: [camel, "gold"],
	camera: [camera, "blue"],
	camping: [camping, "green"],
	castle: [castle, "violet"],
	catFace: [catFace, "orange"],
	chartIncreasing: [chartIncreasing, "green"],
	checkMarkButton: [checkMarkButton, "green"],
	cheeseWedge: [cheeseWedge, "gold"],
	clapperBoard: [clapperBoard, "violet"],
	clappingHands: [clappingHands, "green"],
	clipboard: [clipboard, "blue"],
	cloud: [cloud, "blue"],
	coin: [coin, "gold"],
	cookie: [cookie, "orange"],
	crayon: [crayon, "pink"],
	creditCard: [creditCard, "blue"],
	crescentMoon: [crescentMoon, "violet"],
	croissant: [croissant, "orange"],
	crown: [crown, "gold"],
	cupcake: [cupcake, "pink"],
	curryRice: [curryRice, "orange"],
	deciduousTree: [deciduousTree, "green"],
	dogFace: [dogFace, "orange"],
	dollarBanknote: [dollarBanknote, "green"],
	doughnut: [doughnut, "pink"],
	droplet: [droplet, "blue"],
	envelope: [envelope, "blue"],
	faceWithThermometer: [faceWithThermometer, "pink"],
	falafel: [falafel, "gold"],
	ferrisWheel: [ferrisWheel, "pink"],
	fire: [fire, "orange"],
	firstPlaceMedal: [firstPlaceMedal, "gold"],
	forkAndKnifeWithPlate: [forkAndKnifeWithPlate, "blue"],
	gemStone: [gemStone, "violet"],
	glassOfMilk: [glassOfMilk, "blue"],
	globeShowingEuropeAfrica: [globeShowingEuropeAfrica, "blue"],
	glowingStar: [glowingStar, "gold"],
	graduationCap: [graduationCap, "blue"],
	grapes: [grapes, "violet"],
	greenSalad: [greenSalad, "green"],
	hamburger: [hamburger, "orange"],
	handshake: [handshake, "green"],
	headphone: [headphone, "violet"],
	hourglassNotDone: [hourglassNotDone, "gold"],
	houseWithGarden: [houseWithGarden, "green"],
	identificationCard: [identificationCard, "blue"],
	key: [key, "gold"],
	laptop: [laptop, "green"],
	lightBulb: [lightBulb, "gold"],
	locked: [locked, "gold"],
	magicWand: [magicWand, "violet"],
	magnifyingGlassTiltedLeft: [magnifyingGlassTiltedLeft, "blue"],
	megaphone: [megaphone, "pink"],
	memo: [memo, "blue"],
	microscope: [microscope, "blue"],
	mobilePhone: [mobilePhone, "blue"],
	moneyBag: [moneyBag, "gold"],
	mosque: [mosque, "green"],
	musicalNotes: [musicalNotes, "violet"],
	notebook: [notebook, "violet"],
	officeBuilding: [officeBuilding, "blue"],
	openBook: [openBook, "violet"],
	pancakes: [pancakes, "orange"],
	partyPopper: [partyPopper, "pink"],
	pencil: [pencil, "gold"],
	performingArts: [performingArts, "violet"],
	pizza: [pizza, "orange"],
	popcorn: [popcorn, "gold"],
	pottedPlant: [pottedPlant, "green"],
	poultryLeg: [poultryLeg, "orange"],
	purse: [purse, "orange"],
	puzzlePiece: [puzzlePiece, "green"],
	receipt: [receipt, "blue"],
	redApple: [redApple, "orange"],
	redHeart: [redHeart, "pink"],
	rocket: [rocket, "violet"],
	rollerSkate: [rollerSkate, "pink"],
	roundPushpin: [roundPushpin, "pink"],
	runningShoe: [runningShoe, "orange"],
	sandwich: [sandwich, "orange"],
	satelliteAntenna: [satelliteAntenna, "blue"],
	sauropod: [sauropod, "green"],
	school: [school, "blue"],
	scroll: [scroll, "gold"],
	seedling: [seedling, "green"],
	shield: [shield, "blue"],
	shoppingBags: [shoppingBags, "pink"],
	smilingFaceWithHearts: [smilingFaceWithHearts, "gold"],
	soap: [soap, "pink"],
	soccerBall: [soccerBall, "green"],
	softIceCream: [softIceCream, "pink"],
	spaghetti: [spaghetti, "orange"],
	sparkles: [sparkles, "gold"],
	speechBalloon: [speechBalloon, "blue"],
	spiralCalendar: [spiralCalendar, "blue"],
	sportsMedal: [sportsMedal, "gold"],
	star: [star, "gold"],
	steamingBowl: [steamingBowl, "orange"],
	straightRuler: [straightRuler, "orange"],
	strawberry: [strawberry, "pink"],
	stuffedFlatbread: [stuffedFlatbread, "orange"],
	sun: [sun, "gold"],
	tShirt: [tShirt, "green"],
	teddyBear: [teddyBear, "orange"],
	telescope: [telescope, "violet"],
	television: [television, "violet"],
	testTube: [testTube, "blue"],
	thumbsUp: [thumbsUp, "gold"],
	ticket: [ticket, "gold"],
	toothbrush: [toothbrush, "blue"],
	trophy: [trophy, "violet"],
	tropicalFish: [tropicalFish, "blue"],
	warning: [warning, "gold"],
	wastebasket: [wastebasket, "green"],
	worldMap: [worldMap, "blue"],
	wrappedGift: [wrappedGift, "gold"],
}

import alarmClock from '../../assets/illustrations/alarmClock.webp';
import apple from '../../assets/illustrations/apple.webp';
import avocado from '../../assets/illustrations/avocado.webp';
import bacon from '../../assets/illustrations/bacon.webp';
import baguette from '../../assets/illustrations/baguette.webp';
import banana from '../../assets/illustrations/banana.webp';
import basket from '../../assets/illustrations/basket.webp';
import beans from '../../assets/illustrations/beans.webp';
import beer from '../../assets/illustrations/beer.webp';
import bell from '../../assets/illustrations/bell.webp';
import bellPepper from '../../assets/illustrations/bellPepper.webp';
import bento from '../../assets/illustrations/bento.webp';
import blueberry from '../../assets/illustrations/blueberry.webp';
import book from '../../assets/illustrations/book.webp';
import bowl from '../../assets/illustrations/bowl.webp';
import bread from '../../assets/illustrations/bread.webp';
import broccoli from '../../assets/illustrations/broccoli.webp';
import brownMushroom from '../../assets/illustrations/brownMushroom.webp';
import burger from '../../assets/illustrations/burger.webp';
import butter from '../../assets/illustrations/butter.webp';
import cake from '../../assets/illustrations/cake.webp';
import calendar from '../../assets/illustrations/calendar.webp';
import camera from '../../assets/illustrations/camera.webp';
import candy from '../../assets/illustrations/candy.webp';
import carrot from '../../assets/illustrations/carrot.webp';
import cart from '../../assets/illustrations/cart.webp';
import cheese from '../../assets/illustrations/cheese.webp';
import cherry from '../../assets/illustrations/cherry.webp';
import chestnut from '../../assets/illustrations/chestnut.webp';
import chili from '../../assets/illustrations/chili.webp';
import chocolate from '../../assets/illustrations/chocolate.webp';
import cloud from '../../assets/illustrations/cloud.webp';
import coconut from '../../assets/illustrations/coconut.webp';
import coffee from '../../assets/illustrations/coffee.webp';
import cookie from '../../assets/illustrations/cookie.webp';
import corn from '../../assets/illustrations/corn.webp';
import crab from '../../assets/illustrations/crab.webp';
import cucumber from '../../assets/illustrations/cucumber.webp';
import curry from '../../assets/illustrations/curry.webp';
import dumpling from '../../assets/illustrations/dumpling.webp';
import egg from '../../assets/illustrations/egg.webp';
import eggplant from '../../assets/illustrations/eggplant.webp';
import envelope from '../../assets/illustrations/envelope.webp';
import fish from '../../assets/illustrations/fish.webp';
import fishCake from '../../assets/illustrations/fishCake.webp';
import flatbread from '../../assets/illustrations/flatbread.webp';
import friedEgg from '../../assets/illustrations/friedEgg.webp';
import friedShrimp from '../../assets/illustrations/friedShrimp.webp';
import garlic from '../../assets/illustrations/garlic.webp';
import ginger from '../../assets/illustrations/ginger.webp';
import grain from '../../assets/illustrations/grain.webp';
import grape from '../../assets/illustrations/grape.webp';
import heart from '../../assets/illustrations/heart.webp';
import herb from '../../assets/illustrations/herb.webp';
import honey from '../../assets/illustrations/honey.webp';
import ice from '../../assets/illustrations/ice.webp';
import iceCream from '../../assets/illustrations/iceCream.webp';
import juice from '../../assets/illustrations/juice.webp';
import kabocha from '../../assets/illustrations/kabocha.webp';
import kiwi from '../../assets/illustrations/kiwi.webp';
import leaf from '../../assets/illustrations/leaf.webp';
import leafyGreen from '../../assets/illustrations/leafyGreen.webp';
import lemon from '../../assets/illustrations/lemon.webp';
import link from '../../assets/illustrations/link.webp';
import lock from '../../assets/illustrations/lock.webp';
import mango from '../../assets/illustrations/mango.webp';
import meatOnBone from '../../assets/illustrations/meatOnBone.webp';
import melon from '../../assets/illustrations/melon.webp';
import memo from '../../assets/illustrations/memo.webp';
import milk from '../../assets/illustrations/milk.webp';
import noodles from '../../assets/illustrations/noodles.webp';
import notebook from '../../assets/illustrations/notebook.webp';
import octopus from '../../assets/illustrations/octopus.webp';
import oil from '../../assets/illustrations/oil.webp';
import olive from '../../assets/illustrations/olive.webp';
import onion from '../../assets/illustrations/onion.webp';
import oyster from '../../assets/illustrations/oyster.webp';
import pan from '../../assets/illustrations/pan.webp';
import pancake from '../../assets/illustrations/pancake.webp';
import parcel from '../../assets/illustrations/parcel.webp';
import pasta from '../../assets/illustrations/pasta.webp';
import peaPod from '../../assets/illustrations/peaPod.webp';
import peach from '../../assets/illustrations/peach.webp';
import peanut from '../../assets/illustrations/peanut.webp';
import pear from '../../assets/illustrations/pear.webp';
import picture from '../../assets/illustrations/picture.webp';
import pie from '../../assets/illustrations/pie.webp';
import pineapple from '../../assets/illustrations/pineapple.webp';
import pizza from '../../assets/illustrations/pizza.webp';
import plate from '../../assets/illustrations/plate.webp';
import potato from '../../assets/illustrations/potato.webp';
import poultry from '../../assets/illustrations/poultry.webp';
import pouring from '../../assets/illustrations/pouring.webp';
import radish from '../../assets/illustrations/radish.webp';
import rice from '../../assets/illustrations/rice.webp';
import riceBall from '../../assets/illustrations/riceBall.webp';
import riceCake from '../../assets/illustrations/riceCake.webp';
import sake from '../../assets/illustrations/sake.webp';
import salad from '../../assets/illustrations/salad.webp';
import salt from '../../assets/illustrations/salt.webp';
import sandwich from '../../assets/illustrations/sandwich.webp';
import sauce from '../../assets/illustrations/sauce.webp';
import sausage from '../../assets/illustrations/sausage.webp';
import search from '../../assets/illustrations/search.webp';
import seedling from '../../assets/illustrations/seedling.webp';
import shell from '../../assets/illustrations/shell.webp';
import shield from '../../assets/illustrations/shield.webp';
import shoppingBags from '../../assets/illustrations/shoppingBags.webp';
import shrimp from '../../assets/illustrations/shrimp.webp';
import skewer from '../../assets/illustrations/skewer.webp';
import softDrink from '../../assets/illustrations/softDrink.webp';
import soySauce from '../../assets/illustrations/soySauce.webp';
import speech from '../../assets/illustrations/speech.webp';
import squid from '../../assets/illustrations/squid.webp';
import steak from '../../assets/illustrations/steak.webp';
import stew from '../../assets/illustrations/stew.webp';
import strawberry from '../../assets/illustrations/strawberry.webp';
import sugar from '../../assets/illustrations/sugar.webp';
import sushi from '../../assets/illustrations/sushi.webp';
import sweetPotato from '../../assets/illustrations/sweetPotato.webp';
import taco from '../../assets/illustrations/taco.webp';
import tag from '../../assets/illustrations/tag.webp';
import tangerine from '../../assets/illustrations/tangerine.webp';
import tea from '../../assets/illustrations/tea.webp';
import timer from '../../assets/illustrations/timer.webp';
import tomato from '../../assets/illustrations/tomato.webp';
import water from '../../assets/illustrations/water.webp';
import watermelon from '../../assets/illustrations/watermelon.webp';
import wine from '../../assets/illustrations/wine.webp';

export const illustrations = {
  alarmClock,
  apple,
  avocado,
  bacon,
  baguette,
  banana,
  basket,
  beans,
  beer,
  bell,
  bellPepper,
  bento,
  blueberry,
  book,
  bowl,
  bread,
  broccoli,
  brownMushroom,
  burger,
  butter,
  cake,
  calendar,
  camera,
  candy,
  carrot,
  cart,
  cheese,
  cherry,
  chestnut,
  chili,
  chocolate,
  cloud,
  coconut,
  coffee,
  cookie,
  corn,
  crab,
  cucumber,
  curry,
  dumpling,
  egg,
  eggplant,
  envelope,
  fish,
  fishCake,
  flatbread,
  friedEgg,
  friedShrimp,
  garlic,
  ginger,
  grain,
  grape,
  heart,
  herb,
  honey,
  ice,
  iceCream,
  juice,
  kabocha,
  kiwi,
  leaf,
  leafyGreen,
  lemon,
  link,
  lock,
  mango,
  meatOnBone,
  melon,
  memo,
  milk,
  noodles,
  notebook,
  octopus,
  oil,
  olive,
  onion,
  oyster,
  pan,
  pancake,
  parcel,
  pasta,
  peaPod,
  peach,
  peanut,
  pear,
  picture,
  pie,
  pineapple,
  pizza,
  plate,
  potato,
  poultry,
  pouring,
  radish,
  rice,
  riceBall,
  riceCake,
  sake,
  salad,
  salt,
  sandwich,
  sauce,
  sausage,
  search,
  seedling,
  shell,
  shield,
  shoppingBags,
  shrimp,
  skewer,
  softDrink,
  soySauce,
  speech,
  squid,
  steak,
  stew,
  strawberry,
  sugar,
  sushi,
  sweetPotato,
  taco,
  tag,
  tangerine,
  tea,
  timer,
  tomato,
  water,
  watermelon,
  wine,
};

export type IllustrationName = keyof typeof illustrations;

export function isIllustrationName(name: string): name is IllustrationName {
  return name in illustrations;
}

/**
 * Specialities that no category or cuisine records, but that a place's name often states. A request with one word of a
 * group prefers the places whose name has any of them. The words are folded, and match as prefixes.
 */
export const NAME_KEYWORD_GROUPS = `dondurma gelat, baklava, kunefe, waffle, cikolata chocolat, lokum, muhallebi sutlac,
  profiterol, cheesecake, pide, lahmacun, kofte meatball, manti, fasulye, corba soup iskembe, kokorec, kumpir, borek,
  gozleme, simit, tost, pilav, tavuk chicken kanat, steak biftek, ciger, falafel, salata salad, doner, durum, tantuni,
  iskender, ocakbasi, midye mussel, sushi susi, ramen, noodle, kore seoul, thai tayland, hint india curry,
  meksika mexic taco burrito, lubnan leban beyrut, sarap wine, kokteyl cocktail, nargile shisha hookah, boza,
  cami mosque, kilise church, sinagog synagogue, saray palace kasri, hisar kalesi castle fortress, sarnic cistern,
  kule tower, sahaf, antika antique`
  .split(',')
  .map((group) => group.trim().split(' '));

import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  no_connection: 'Bağlantı yok',
  unauthenticated: 'Oturumun sona erdi. Yeniden giriş yap.',
  forbidden: 'Hesabının bu işlem için yetkisi yok.',
  not_found: 'Bu içerik artık yok.',
  payload_too_large: 'Gönderilemeyecek kadar büyük.',
  invalid_value: 'Girdiğin bilgilerden biri geçersiz. Kontrol edip tekrar dene.',
  rate_limited: 'Şimdilik sınıra ulaştın. Daha sonra tekrar dene.',
  internal_error: 'Bizden kaynaklanan bir sorun oldu. Tekrar dene.',
  service_unavailable: 'Semt’e şu an ulaşılamıyor. Birazdan tekrar dene.',

  sign_in_link_invalid: 'Bu bağlantı kullanılmış ya da süresi dolmuş. Yenisini iste.',
  sign_in_code_invalid: 'Kod yanlış ya da süresi dolmuş.',
  apple_token_invalid: 'Apple ile giriş yapılamadı. Tekrar dene.',
  mail_unavailable: 'E-postayı gönderemedik. Birazdan tekrar dene.',

  feature_disabled: 'Mekân bu özelliği şimdilik kapattı.',
  slot_unavailable: 'Bu saat artık uygun değil. Başka bir saat seç.',
  reservation_overlap: 'Bu mekânda zaten bir rezervasyonun var. İkisinin arasında en az 2 saat olmalı.',
  reservation_status_conflict: 'Bu arada rezervasyonun durumu değişmiş.',
  cancellation_too_late: '2 saatten az kaldı. İptal için mekânı ara.',

  review_too_soon: 'Aynı yere 30 günde bir yorum yazabilirsin.',
  photo_invalid: 'Bu fotoğraf açılamadı. Başka bir fotoğraf seç.',
  location_inaccurate: 'Konum sinyali çok zayıf. Pencereye ya da kapıya yaklaşıp tekrar dene.',
  location_mocked: 'Sahte konumla doğrulama yapılamaz.',
  location_too_far: 'Buradan epey uzakta görünüyorsun.',

  campaign_not_active: 'Bu kampanya şu an geçerli değil.',
  insufficient_points: 'Puanın henüz buna yetmiyor.',
  code_already_active: 'Bu kampanya için zaten aktif bir kodun var.',
  code_used: 'Bu kod zaten kullanılmış.',
  code_expired: 'Bu kodun süresi dolmuş.',
  code_cancelled: 'Bu kod iptal edilmiş.',

  route_area_unknown: 'Bu semti bulamadık. Kadıköy gibi bir ilçe ya da semt adı yaz.',
  route_too_few_places: 'Orada yürüme mesafesinde yeterince yer yok. Daha hareketli bir semt dene.',
  route_places_closed: 'O saatte yeterince açık yer yok. Başka bir saat ya da gün dene.',
  route_crosses_water: 'Duraklarından biri karşı kıyıda kalıyor. Aynı kıyıdan duraklar seç.',
  route_stops_do_not_fit: 'Durakların tek bir yürüyüşe sığmıyor. Birini çıkar, olmazsa semti ya da saati değiştir.',
  route_invalid: 'Rota bu hâliyle olmuyor. Durakları ve saatleri kontrol et.',
};

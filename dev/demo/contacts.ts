import { importRoster } from '@pabal/backend/contacts/import';
import type { Demo } from './demo';

export async function seedContacts({
  ctx,
  goBack,
  trader,
  supplier,
  association,
  accountants,
  outsider,
}: Demo) {
  goBack(400);
  const tradersBook = `회사명,담당자,이메일,휴대폰,팩스,조직 코드,그룹
    가온전자,문지훈,jihun@gaon.example,010-2010-0101,02-555-0101,,고객사
    다온모터스,배수진,sujin@daon.example,010-2010-0102,031-555-0102,,고객사
    라온생활가전,신동욱,dongwook@raon.example,010-2010-0103,032-555-0103,,고객사
    마루건설,임채원,chaewon@maru.example,010-2010-0104,02-555-0104,,고객사
    미르의료기,노현우,hyunwoo@mir.example,010-2010-0105,,,고객사
    온새미로식품,황보라,bora@onsaemiro.invalid,010-2010-0106,043-555-0106,,고객사
    한울상사,조은비,eunbi@hanul.example,010-2010-0107,051-555-0107,,고객사
    해솔유통,유상민,,010-2010-0108,053-555-0108,,고객사
    새봄정밀,정우진,${supplier.admin.email},010-2010-0201,032-555-0201,${supplier.org.code},협력사
    나래물류,송기태,gitae@narae.example,010-2010-0202,051-555-0202,,협력사
    두레포장,안소희,sohee@dure.example,010-2010-0203,031-555-0203,,협력사
    으뜸도금,구본재,bonjae@euddeum.invalid,010-2010-0204,032-555-0204,,협력사
    ,오태식,${outsider.email},010-2010-0205,,,협력사
    한빛금형협회,윤미경,${association.admin.email},,02-555-0301,${association.org.code},유관 기관
    바른회계법인,서예린,${accountants.consultant.email},010-2010-0302,02-555-0302,${accountants.org.code},유관 기관`;
  await importRoster(ctx, trader.clerk, { text: tradersBook }, 'ko');

  const memberRoll = `회원사,대표자,이메일,팩스,조직 코드
    누리무역,김서연,,02-555-0401,${trader.org.code}
    새봄정밀,정우진,,032-555-0201,${supplier.org.code}
    바른회계법인,강도윤,,02-555-0302,${accountants.org.code}
    태식설계,오태식,${outsider.email},,
    경인몰드,차영호,office@gyeongin.example,032-555-0402,
    누림사출,표진아,office@nurim.example,031-555-0403,
    대림열처리,엄재석,office@daerim.invalid,031-555-0404,
    삼도프레스,방희정,office@samdo.example,055-555-0405,
    우리와이어,석민규,office@wooriwire.example,053-555-0406,
    청솔테크,길다혜,office@cheongsol.invalid,062-555-0407,`;
  await importRoster(ctx, association.admin, { text: memberRoll, groupName: '회원사' }, 'ko');
}

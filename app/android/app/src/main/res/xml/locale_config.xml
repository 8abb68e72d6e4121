<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
  <locale android:name="en"/>
  <locale android:name="de"/>
  <locale android:name="fr"/>
  <locale android:name="es"/>
  <locale android:name="pt-BR"/>
  <locale android:name="it"/>
  <locale android:name="nl"/>
  <locale android:name="pl"/>
  <locale android:name="tr"/>
  <locale android:name="ru"/>
  <locale android:name="ar"/>
  <locale android:name="he"/>
  <locale android:name="hi"/>
  <locale android:name="ja"/>
  <locale android:name="ko"/>
  <locale android:name="zh-Hans"/>
</locale-config>

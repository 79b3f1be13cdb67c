<!-- The fist of assets/images/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="600"
  android:viewportHeight="600">
  <group android:translateX="295" android:translateY="304">
    <path android:fillColor="#FFFFFF" android:pathData="M-246,-117a51,51 0,0 1,102 0V7a51,51 0,0 1,-102 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M-124,-153a55,55 0,0 1,110 0V21a55,55 0,0 1,-110 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M6,-176A57,57 0,0 1,120 -176V-6Q120,20 94,20H32Q6,20 6,-6z" />
    <path android:fillColor="#FFFFFF" android:pathData="M140,-156A58,58 0,0 1,256 -156V-6Q256,20 230,20H166Q140,20 140,-6z" />
    <path android:fillColor="#FFFFFF" android:pathData="M58,40H230Q256,40 256,66V84C256,176 196,240 104,240H-76C-180,240 -244,168 -246,56A71,71 0,0 0,-136 47A75,75 0,0 0,-16 74A73,73 0,0 0,58 166H150A10,10 0,0 0,150 146H58A53,53 0,0 1,58 40z" />
  </group>
</vector>
